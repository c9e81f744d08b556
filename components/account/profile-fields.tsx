import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import type { ProfileForm } from "@/hooks/useProfileForm";
import { space } from "@/theme";

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
	return (
		<>
			<View style={styles.photo}>
				<Avatar name={form.displayName} uri={form.avatarUri} size="xl" />
				<View style={styles.buttons}>
					<Button
						label={form.avatarUri ? "Change photo" : "Add photo"}
						variant="secondary"
						size="sm"
						loading={form.pickAvatar.isBusy}
						onPress={form.pickAvatar.run}
					/>
					{form.avatarUri ? (
						<Button
							label="Remove photo"
							variant="secondary"
							size="sm"
							onPress={form.removeAvatar}
						/>
					) : null}
				</View>
			</View>
			<TextField
				label="Display name"
				hint="Anyone with your Secure ID can see your name and photo."
				error={form.nameProblem}
				value={form.displayName}
				onChangeText={form.setName}
				onSubmitEditing={() => form.save.run()}
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				enterKeyHint="done"
			/>
		</>
	);
}

const styles = StyleSheet.create({
	photo: { alignItems: "center", gap: space.md },
	buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: space.sm },
});
