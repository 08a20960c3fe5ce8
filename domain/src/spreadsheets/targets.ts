/** What a column can be read as, and what to call it. */
export const TARGET_LABELS = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  pnmNumber: 'PNM number',
  email: 'Email',
  phone: 'Phone',
  hometown: 'Hometown',
  major: 'Major',
  gradYear: 'Graduation year',
  gpa: 'GPA',
  interests: 'Interests',
  tags: 'Tags',
  stage: 'Stage',
  line: 'Everything in one line',
  detail: 'Keep as a detail',
  ignore: 'Ignore',
} as const;

export type Target = keyof typeof TARGET_LABELS;
export const TARGETS = Object.keys(TARGET_LABELS) as Target[];

/** The profile fields that hold one optional value. */
export const VALUE_FIELDS = [
  'pnmNumber',
  'email',
  'phone',
  'hometown',
  'major',
  'gradYear',
  'gpa',
] as const satisfies Target[];
export type ValueField = (typeof VALUE_FIELDS)[number];

const REPEATABLE: Target[] = ['hometown', 'interests', 'tags', 'detail', 'ignore'];

/** Whether several columns may have this target, as City and State make one hometown. */
export const isRepeatable = (target: Target): boolean => REPEATABLE.includes(target);

/** The mapping with one column changed. A column that loses its field to it becomes a detail. */
export const retarget = (mapping: readonly Target[], column: number, target: Target): Target[] =>
  mapping.map((current, index) => {
    if (index === column) return target;
    return current === target && !isRepeatable(target) ? 'detail' : current;
  });

const OTHER_NAME: Partial<Record<Target, Target>> = {
  firstName: 'lastName',
  lastName: 'firstName',
};

export const withNamesSwapped = (mapping: readonly Target[]): Target[] =>
  mapping.map((target) => OTHER_NAME[target] ?? target);

export const identifiesPeople = (mapping: readonly Target[]): boolean =>
  (['fullName', 'line', 'pnmNumber'] as const).some((target) => mapping.includes(target)) ||
  (mapping.includes('firstName') && mapping.includes('lastName'));
