let lastSequence = 0;

/** Orders reads, numbered when they start, against writes, numbered when they finish. */
export const getNextSequence = () => ++lastSequence;
