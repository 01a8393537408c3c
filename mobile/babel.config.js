/** Jest loads modules with require(), so a lazy screen's import() has to become one. */
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});

module.exports = { presets: ['babel-preset-expo'], env: { test: { plugins: [importAsRequire] } } };
