export interface KeyPair {
	publicKey: Uint8Array;
	privateKey: Uint8Array;
}

/** The libsodium functions in use. Each exists in react-native-libsodium's native build. */
export interface Sodium {
	randombytes_buf(length: number): Uint8Array;
	to_base64(input: Uint8Array, variant: number): string;
	from_base64(input: string, variant: number): Uint8Array;
	crypto_generichash(length: number, message: Uint8Array, key: Uint8Array | null): Uint8Array;
	crypto_kdf_derive_from_key(
		length: number,
		subkeyId: number,
		context: string,
		key: Uint8Array,
	): Uint8Array;
	crypto_pwhash(
		length: number,
		password: Uint8Array,
		salt: Uint8Array,
		opsLimit: number,
		memLimit: number,
		algorithm: number,
	): Uint8Array;
	crypto_box_seed_keypair(seed: Uint8Array): KeyPair;
	crypto_box_easy(
		message: Uint8Array,
		nonce: Uint8Array,
		publicKey: Uint8Array,
		privateKey: Uint8Array,
	): Uint8Array;
	crypto_box_open_easy(
		ciphertext: Uint8Array,
		nonce: Uint8Array,
		publicKey: Uint8Array,
		privateKey: Uint8Array,
	): Uint8Array;
	crypto_sign_seed_keypair(seed: Uint8Array): KeyPair;
	crypto_sign_detached(message: Uint8Array, privateKey: Uint8Array): Uint8Array;
	crypto_sign_verify_detached(
		signature: Uint8Array,
		message: Uint8Array,
		publicKey: Uint8Array,
	): boolean;
	crypto_aead_xchacha20poly1305_ietf_encrypt(
		message: Uint8Array,
		additionalData: string,
		secretNonce: null,
		nonce: Uint8Array,
		key: Uint8Array,
	): Uint8Array;
	crypto_aead_xchacha20poly1305_ietf_decrypt(
		secretNonce: null,
		ciphertext: Uint8Array,
		additionalData: string,
		nonce: Uint8Array,
		key: Uint8Array,
	): Uint8Array;
}
