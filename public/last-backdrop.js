document.documentElement.style.background = localStorage.getItem('notchbook.backdrop') ?? '';
