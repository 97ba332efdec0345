export default [{ name: 'EditorImports', path: 'import', title: 'imports.title', menu: 'swap-vertical' }];
