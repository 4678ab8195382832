import { useQuery } from "@tanstack/react-query";
import { useApiClient } from "../../../api";
import adminApi from "../api/adminApi";

const useCountries = (language) => {
  const client = useApiClient();
  return useQuery({
    queryKey: ["countries", language],
    queryFn: () => adminApi.listCountries(client, language),
  });
};

export default useCountries;
