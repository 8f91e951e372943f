module.exports = { ...require('../../app.config'), icon: undefined, plugins: [] };
