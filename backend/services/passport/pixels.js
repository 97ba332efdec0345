// A grey picture is `{data, width, height}`, one number a pixel.

/** The brightness at a point between pixels. Past an edge, the edge goes on. */
export function brightnessAt({ data, width, height }, x, y) {
  const u = Math.min(Math.max(x, 0), width - 1.001);
  const v = Math.min(Math.max(y, 0), height - 1.001);
  const across = u - (u | 0);
  const at = (v | 0) * width + (u | 0);
  const upper = data[at] + (data[at + 1] - data[at]) * across;
  const lower = data[at + width] + (data[at + width + 1] - data[at + width]) * across;
  return upper + (lower - upper) * (v - (v | 0));
}

/** A picture whose pixels are `valueAt(x, y)`. */
export function draw(width, height, valueAt) {
  const data = new Float32Array(width * height);
  for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) data[y * width + x] = valueAt(x, y);
  return { data, width, height };
}
