// Hermes evaluates a worklet without block scoping. A loop's variables are the
// same ones in every pass, so a closure that outlives its pass sees the last values.

const HAS_CLOSURE_AFTER_LOOP = /\b(for\(|while\(|do\{).*(function|=>)/s;

const isInLoop = path =>
  path.findParent(parent => parent.isLoop() || parent.isFunction()).isLoop();

function hoist(path) {
  if (path.node.kind === 'var' || !isInLoop(path)) {
    return;
  }
  // A new name, so that it hides no variable outside its block.
  Object.keys(path.getBindingIdentifiers()).forEach(name =>
    path.scope.rename(name),
  );
  path.node.kind = 'var';
  if (path.key !== 'left') {
    path.node.declarations.forEach(declaration => {
      declaration.init ??= path.scope.buildUndefinedNode();
    });
  }
}

/** A worklet's source, rewritten to behave in Node as it does in Hermes. */
export function shareLoopVariables(code) {
  if (!HAS_CLOSURE_AFTER_LOOP.test(code)) {
    return code;
  }
  // Loaded late, since it is slow to load and many tests never need it.
  return require('@babel/core').transformSync(code, {
    configFile: false,
    browserslistConfigFile: false,
    sourceType: 'script',
    plugins: [{visitor: {VariableDeclaration: hoist}}],
  }).code;
}
