package web

import "github.com/gofiber/fiber/v3"

func (s Site) sendAppleAssociation(c fiber.Ctx) error {
	if len(s.Apps.IOSAppIDs) == 0 {
		return fiber.NewError(fiber.StatusNotFound, "IOS_APP_IDS is not set")
	}
	components := []fiber.Map{{"/": "/c/*"}, {"/": "/sign-in"}, {"/": "/staff/*"}}
	details := []fiber.Map{{"appIDs": s.Apps.IOSAppIDs, "components": components}}
	return c.JSON(fiber.Map{"applinks": fiber.Map{"details": details}}, fiber.MIMEApplicationJSON)
}

func (s Site) sendAndroidAssociation(c fiber.Ctx) error {
	if s.Apps.AndroidPackageName == "" || len(s.Apps.AndroidCertFingerprints) == 0 {
		return fiber.NewError(fiber.StatusNotFound, "ANDROID_PACKAGE_NAME or ANDROID_CERT_FINGERPRINTS is not set")
	}
	return c.JSON([]fiber.Map{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": fiber.Map{
			"namespace":                "android_app",
			"package_name":             s.Apps.AndroidPackageName,
			"sha256_cert_fingerprints": s.Apps.AndroidCertFingerprints,
		},
	}}, fiber.MIMEApplicationJSON)
}
