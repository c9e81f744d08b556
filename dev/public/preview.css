html {
	height: 100%;
	color-scheme: light dark;
	background: light-dark(#e9e9e7, #161616);
}

body {
	display: flex;
	flex-direction: column;
	height: 100%;
	margin: 0 auto;
	overflow: hidden;
	background: light-dark(#fff, #000);
}

#root {
	display: flex;
	flex: 1;
	min-height: 0;
}

/* In a wide window the app keeps a phone's width. The containment holds its sheets in too. */
@media (min-width: 600px) {
	body {
		width: 420px;
		contain: paint;
	}
}

.notification-tray,
.system-prompt {
	font:
		15px / 1.4 system-ui,
		sans-serif;
}

.notification-tray {
	max-height: 132px;
	overflow-y: auto;
	background: #303030;

	& button {
		width: 100%;
		height: 44px;
		padding: 0 16px;
		overflow: hidden;
		border: 0;
		background: none;
		color: #fff;
		font: inherit;
		text-align: start;
		text-overflow: ellipsis;
		white-space: nowrap;
		cursor: pointer;
	}
}

.system-prompt {
	width: 240px;
	padding: 20px;
	border: 1px solid #8884;
	border-radius: 20px;
	overflow-wrap: anywhere;

	&::backdrop {
		background: #0007;
	}

	& h2 {
		margin: 0;
		font-size: 17px;
	}

	& form {
		display: flex;
		gap: 8px;
	}

	& button {
		flex: 1;
		height: 44px;
		border: 0;
		border-radius: 22px;
		background: #8883;
		font: inherit;
		cursor: pointer;
	}
}

/* A phone's multiline input grows with its text. */
textarea {
	field-sizing: content;
}
