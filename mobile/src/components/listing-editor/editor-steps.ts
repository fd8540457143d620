import type { ListingFormValues } from './listing-form';

export interface EditorStep {
  name: 'place' | 'price' | 'details' | 'rules' | 'photos' | 'preview';
  tabLabel: string;
  title: string;
  description: string;
  /** The fields that can be invalid. */
  fields: (keyof ListingFormValues)[];
}

export const editorSteps: [EditorStep, ...EditorStep[]] = [
  {
    name: 'place',
    tabLabel: 'Place',
    title: 'Where is it?',
    description: 'Renters see only the area until you send them an agreement.',
    fields: [
      'city',
      'addressLine',
      'unit',
      'zip',
      'neighborhood',
      'devicePosition',
      'roomType',
      'roomName',
    ],
  },
  {
    name: 'price',
    tabLabel: 'Price',
    title: 'Price and dates',
    description: 'Posting is free. Renters see exactly the price you enter.',
    fields: ['price', 'deposit', 'utilitiesCents', 'dates', 'spotsTotal', 'letRemainingDates'],
  },
  {
    name: 'details',
    tabLabel: 'Details',
    title: 'Describe it',
    description: 'Say what you would want to know before moving in.',
    fields: ['title', 'description', 'bedrooms', 'bathrooms', 'housemateCount'],
  },
  {
    name: 'rules',
    tabLabel: 'Rules',
    title: 'Rules and consent',
    description: 'Renters see these before they ask to book.',
    fields: ['houseRules'],
  },
  {
    name: 'photos',
    tabLabel: 'Photos',
    title: 'Show it',
    description: 'The first photo is the cover. Include the room, kitchen and bathroom.',
    fields: [],
  },
  {
    name: 'preview',
    tabLabel: 'Preview',
    title: 'Preview',
    description: 'This is what renters will see.',
    fields: [],
  },
];

/** The index of the step with this name, or of the first step. */
export function getStepIndex(name: string | undefined): number {
  return Math.max(
    editorSteps.findIndex((step) => step.name === name),
    0,
  );
}
