import { useState } from "react";
import { useSessionQuery, useSignOut } from "@/features/session";
import { AuthPage, AuthSecondaryAction } from "./AuthPage";
import { CreateBrandForm } from "./CreateBrandForm";
import { InvitationCard } from "./InvitationCard";

/** For a user with no brand: accept an invitation, or create a brand. */
export function WelcomeScreen() {
  const { data: session } = useSessionQuery();
  const signOut = useSignOut();
  const [prefersOwnBrand, setPrefersOwnBrand] = useState(false);
  if (!session) return null;
  const { invitations, user } = session;
  const isShowingInvitations = invitations.length > 0 && !prefersOwnBrand;

  return (
    <AuthPage
      title={isShowingInvitations ? "You’re invited" : "Create your brand"}
      message={
        isShowingInvitations
          ? `You’re signed in as ${user.email}. An account belongs to one brand.`
          : `You’ll be its first admin. Joining a team instead? Ask its admin to invite ${user.email}.`
      }
    >
      {isShowingInvitations ? (
        invitations.map((invitation, index) => (
          <InvitationCard key={invitation.id} invitation={invitation} isPrimary={index === 0} />
        ))
      ) : (
        <CreateBrandForm />
      )}
      {invitations.length > 0 && (
        <AuthSecondaryAction
          label={prefersOwnBrand ? "Back to my invitations" : "Create my own brand instead"}
          onPress={() => setPrefersOwnBrand(!prefersOwnBrand)}
        />
      )}
      <AuthSecondaryAction label="Sign out" onPress={signOut.mutate} />
    </AuthPage>
  );
}
