export const PERMIT_STATES = ['draft', 'submitted', 'under_review', 'approved', 'rejected', 'withdrawn'];

/** Who may move an application from one state to which others. */
const MOVES = {
  draft: { submitted: 'user', withdrawn: 'user' },
  submitted: { under_review: 'editor', withdrawn: 'user' },
  under_review: { approved: 'editor', rejected: 'editor' },
};

export const OPEN_STATES = Object.keys(MOVES);
export const isOpen = (state) => OPEN_STATES.includes(state);
export const canMove = (from, to, actor) => MOVES[from]?.[to] === actor;
export const nextStates = (from, actor) => PERMIT_STATES.filter((to) => canMove(from, to, actor));

/** Whether a submit that names `version` has already been applied, as after a second tap or a lost reply. */
export const isRepeatedSubmit = ({ state, submitted_version }, version) =>
  version ? version === submitted_version && state !== 'withdrawn' : state === 'submitted';

/** Whether its owner can send the editors a correction. After an approval that is a note alone. */
export const canCorrect = ({ state }) => ['submitted', 'under_review', 'approved'].includes(state);
