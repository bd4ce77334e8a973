import Editor from '../../stores/Editor';

/** The two ways to add an item. */
export const ADD_CHOICES = [
  {
    id: 'add-image',
    icon: 'image',
    label: 'Add image',
    start: () => Editor.importImage(),
  },
  {
    id: 'add-link',
    icon: 'link',
    label: 'Add link',
    start: () => Editor.addLink(),
  },
];
