export const splitIntoBlocks = (items, blockSize) =>
  Array.from({length: Math.ceil(items.length / blockSize)}, (_, index) =>
    items.slice(index * blockSize, (index + 1) * blockSize),
  );
