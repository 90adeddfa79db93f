const LETTER_VERDICTS = {
  A: 'Looking safe',
  B: 'Mostly safe',
  C: 'Room to improve',
  D: 'Needs attention',
  F: 'At risk',
};

const REASSURING_LETTERS = ['A', 'B'];

const OTHER_NETWORK_CHECK = {
  name: 'This network',
  obstacle: {
    code: 'other_network',
    icon: 'swap-horizontal',
    title: 'You joined another network',
    message:
      'This grade was taken before you joined. Run it again to check this one.',
    fix: null,
  },
};

const DROPPED_FINDINGS_CHECK = {
  name: 'Earlier problems on this network',
  obstacle: {
    code: 'findings_dropped',
    icon: 'history',
    title: 'They stopped counting when you left',
    message: 'They may still be there. Run the grade on that network to check.',
    fix: null,
  },
};

const listOutdatedChecks = (grade, currentNetworkId) => {
  if (currentNetworkId !== null && currentNetworkId !== grade.networkId) {
    return [OTHER_NETWORK_CHECK];
  }
  // Leaving raised the score without fixing anything, and returning does not undo it.
  return grade.hasDroppedFindings ? [DROPPED_FINDINGS_CHECK] : [];
};

/**
 * Words `grade` for a phone that is now on `currentNetworkId` (null if on none).
 * A partial grade never gets a reassuring verdict.
 */
export const describeGrade = (grade, currentNetworkId) => {
  const skippedChecks = [
    ...listOutdatedChecks(grade, currentNetworkId),
    ...grade.skippedChecks,
  ];
  const isPartial = skippedChecks.length > 0;
  const isInconclusive = isPartial && REASSURING_LETTERS.includes(grade.letter);

  return {
    ...grade,
    skippedChecks,
    isPartial,
    isInconclusive,
    verdict: isInconclusive
      ? 'Not fully checked'
      : LETTER_VERDICTS[grade.letter],
  };
};
