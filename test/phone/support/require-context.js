/** A Babel plugin: Metro has `require.context` and Jest does not, so the router's own stands in. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      call.replaceWith(template.expression.ast`
        require('expo-router/internal/testing').requireContext(
          require('node:path').join(__dirname, ${call.node.arguments[0]}),
        )`);
    },
  },
});
