/** A Babel plugin. As in a phone's bundle, `import()` becomes a promise of `require()`. */
module.exports = ({ template }) => ({
    visitor: {
        Import({ parentPath }) {
            parentPath.replaceWith(
                template.expression.ast`Promise.resolve().then(() => require(${parentPath.node.arguments[0]}))`,
            );
        },
    },
});
