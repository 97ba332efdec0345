import fs from 'node:fs/promises';

/** Imports, in name order, each file of a backend folder whose name ends with `suffix`. */
export async function loadModules(folder, suffix) {
  const base = new URL(`../${folder}/`, import.meta.url);
  const modules = [];
  for (const name of (await fs.readdir(base)).filter((file) => file.endsWith(suffix)).sort()) {
    modules.push({ name: name.slice(0, -suffix.length), exports: await import(new URL(name, base).href) });
  }
  return modules;
}
