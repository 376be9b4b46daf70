export const QUESTION_TYPES = [
  'image_choice',
  'hearts',
  'stars',
  'slider',
] as const;

export const QUESTION_TYPE_ICONS = {
  image_choice: 'images-outline',
  hearts: 'heart-outline',
  stars: 'star-outline',
  slider: 'options-outline',
} as const;
