import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useServices } from "../../../services/ServicesContext";
import { invitationReceived } from "../store/invitationSlice";

const JOIN_LINK_PATTERN = /\/join\/([\w-]+)/;

const useJoinLinks = () => {
  const dispatch = useDispatch();
  const { links } = useServices();

  useEffect(
    () =>
      links.subscribe((url) => {
        const workbookId = JOIN_LINK_PATTERN.exec(url)?.[1];
        if (workbookId) dispatch(invitationReceived(workbookId));
      }),
    [dispatch, links],
  );
};

export default useJoinLinks;
