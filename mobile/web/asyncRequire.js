// `import()` in the release web build: Metro's `asyncRequireModulePath`. Expo puts whatever two chunks share in one
// script. scripts/buildWeb.js takes that script out of the launch, so it is fetched beside the first chunk.
const SHARED = document.querySelector('meta[name="shared-script"]')?.content;

const fetched = new Map();

function fetchScript(src) {
  if (!fetched.has(src)) {
    const script = Object.assign(document.createElement('script'), { src });
    const arrival = new Promise((resolve, reject) => {
      script.onload = resolve;
      script.onerror = () => {
        fetched.delete(src);
        reject(new Error(`Could not fetch ${src}`));
      };
    });
    fetched.set(src, arrival);
    document.head.append(script);
  }
  return fetched.get(src);
}

module.exports = async function asyncRequire(moduleId, chunks) {
  await Promise.all([SHARED, chunks?.[moduleId]].filter(Boolean).map(fetchScript));
  return require.importAll(moduleId);
};
