import { useMutation } from "@tanstack/react-query";
import { useDispatch } from "react-redux";
import { signIn } from "../store/sessionThunks";

const useSignIn = () => {
  const dispatch = useDispatch();
  return useMutation({ mutationFn: () => dispatch(signIn()) });
};

export default useSignIn;
