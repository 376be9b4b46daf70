// Package secret derives the server's keys from SECRET_KEY, one per purpose.
package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
)

// Key is a 256-bit key for one purpose.
type Key []byte

// DeriveKey returns the key for purpose. Keys of different purposes are independent.
func DeriveKey(secretKey, purpose string) Key {
	return Key(secretKey).Hash(purpose)
}

// Hash returns the HMAC-SHA-256 of value, which cannot be guessed from a database dump alone.
func (k Key) Hash(value string) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(value))
	return mac.Sum(nil)
}

// Encrypt seals plaintext with AES-GCM.
func (k Key) Encrypt(plaintext string) ([]byte, error) {
	aead, err := k.newAEAD()
	if err != nil {
		return nil, err
	}
	return aead.Seal(nil, nil, []byte(plaintext), nil), nil
}

// Decrypt opens the output of Encrypt.
func (k Key) Decrypt(ciphertext []byte) (string, error) {
	aead, err := k.newAEAD()
	if err != nil {
		return "", err
	}
	plaintext, err := aead.Open(nil, nil, ciphertext, nil)
	return string(plaintext), err
}

func (k Key) newAEAD() (cipher.AEAD, error) {
	block, err := aes.NewCipher(k)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}
