module.exports = { name: 'Gửi Xa', slug: 'guixa', scheme: 'guixa', userInterfaceStyle: 'automatic' };
