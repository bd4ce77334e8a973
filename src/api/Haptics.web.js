// A browser offers only a buzz, which is no light tap.
export default {tap() {}};
