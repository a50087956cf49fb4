export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 };

export const radius = { sm: 8, md: 13, lg: 16, xl: 20, xxl: 24, pill: 999 };

/** A raised surface has a border all round and a thicker edge below. */
export const border = { width: 2, edge: 4 };

export const MIN_TARGET = 44;

export const CONTENT_WIDTH = 720;
