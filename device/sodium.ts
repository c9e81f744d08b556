import {
	crypto_aead_xchacha20poly1305_ietf_decrypt,
	crypto_aead_xchacha20poly1305_ietf_encrypt,
	crypto_box_easy,
	crypto_box_open_easy,
	crypto_box_seed_keypair,
	crypto_generichash,
	crypto_kdf_derive_from_key,
	crypto_pwhash,
	crypto_sign_detached,
	crypto_sign_seed_keypair,
	crypto_sign_verify_detached,
	from_base64,
	randombytes_buf,
	to_base64,
} from "react-native-libsodium";
import type { Sodium } from "@/src/ports/sodium";

export const sodium: Sodium = {
	crypto_aead_xchacha20poly1305_ietf_decrypt,
	crypto_aead_xchacha20poly1305_ietf_encrypt,
	crypto_box_easy,
	crypto_box_open_easy,
	crypto_box_seed_keypair,
	crypto_generichash,
	crypto_kdf_derive_from_key,
	crypto_pwhash,
	crypto_sign_detached,
	crypto_sign_seed_keypair,
	crypto_sign_verify_detached,
	from_base64,
	randombytes_buf,
	to_base64,
};
