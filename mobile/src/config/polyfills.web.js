// Browsers have all that the phone's engine lacks.
export {};
