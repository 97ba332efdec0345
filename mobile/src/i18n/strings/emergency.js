export default { emergency: { title: ['Health & emergency', 'الصحة والطوارئ'] } };
