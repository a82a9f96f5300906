// An ESLint rule: words that a user may read must come from the catalogues in src/language.
const fs = require('node:fs');

/** The same in every language. */
const NAMES = /HACCP Log|°[CF]/g;
/** A capitalised word, or a word with a space beside it. Codes, keys and ids have neither. */
const PROSE = /(^|[\s“"(])\p{Lu}\p{Ll}+\b|(^|\s)\p{L}{2,}[,.:?]?\s|\s\p{L}{2,}[.:?]?$/u;
/** Tailwind's classes, CSS and HTML. */
const MARKUP = /^[^A-Z]*(^|\s)-?[a-z:]+-[\w[-]|^\s*<|<\/?[a-z]+[ >]|[a-z]: ?[^;]+;/;
/** Here even one word in lower case is shown. */
const TEXT_PROPS = /^(aria-label|label|title|subtitle|text|detail|hint|placeholder|error|\w+Label)$/;
const ROUTES = fs.readdirSync('src/screens').map((folder) => folder[0].toUpperCase() + folder.slice(1));

const PASSING = ['ConditionalExpression', 'LogicalExpression', 'JSXExpressionContainer', 'TemplateLiteral'];
const nameOf = (node) => node?.name ?? node?.value ?? node?.property?.name;

/** What the string ends up in, through any ternaries and templates. */
function holderOf({ parent }) {
  return PASSING.includes(parent.type) ? holderOf(parent) : parent;
}

function isExempt(holder, text) {
  if (/^(Import|Export|TSLiteralType|SwitchCase)/.test(holder.type)) return true;
  if (holder.type === 'BinaryExpression') return holder.operator !== '+';
  // Only a programmer meets a TypeError.
  if (holder.callee) return ROUTES.includes(text) || nameOf(holder.callee) === 'TypeError';
  const prop = nameOf(holder.key ?? holder.name);
  return /^key$|[cC]lassName$/.test(prop) || (prop === 'name' && ROUTES.includes(text));
}

module.exports = {
  meta: { messages: { bare: 'Move "{{text}}" to the catalogues in src/language.' } },
  create(context) {
    function check(node, written) {
      const text = written.replace(NAMES, '');
      const holder = holderOf(node);
      const shown =
        /^JSX(Element|Fragment)$/.test(holder.type) ||
        (holder.type === 'JSXAttribute' && TEXT_PROPS.test(holder.name.name));
      const bare = shown
        ? /\p{L}{2}/u.test(text)
        : PROSE.test(text) && !MARKUP.test(text) && !isExempt(holder, text);
      if (bare) context.report({ node, messageId: 'bare', data: { text: written.trim() } });
    }
    return {
      JSXText: (node) => check(node, node.value),
      Literal: (node) => typeof node.value === 'string' && check(node, node.value),
      TemplateElement: (node) => check(node, node.value.cooked),
    };
  },
};
