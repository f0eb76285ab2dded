- id: 1940-yi-dong-nyeong-dies
  year: 1940
  calendar: gregorian
  placeIds: [tour-127643]
  source:
    dataset: kowiki-article
    reference: 이동녕
  texts:
    ko:
      title: 임시정부의 어른 이동녕 순국
      summary: 임시의정원 초대 의장을 지내고 20년 넘게 임시정부를 지킨 이동녕이 중국 치장에서 세상을 떠났습니다. 유해는 1948년 고국으로 돌아와 효창공원의 임시정부 요인 묘역에 묻혔습니다.
    en:
      title: Yi Dong-nyeong dies in exile
      summary: Yi Dong-nyeong, first speaker of Korea's provisional assembly and a mainstay of the exiled government for twenty years, died in Qijiang, China. His remains came home in 1948 and lie with those of his colleagues in Hyochang Park.
    ja:
      title: 李東寧が亡命先で死去
      summary: 臨時議政院の初代議長を務め、20年にわたり臨時政府を支えた李東寧が、中国の綦江で亡くなりました。遺骨は1948年に帰国し、孝昌公園に同志たちとともに眠っています。
    zh-Hans:
      title: 李东宁病逝异乡
      summary: 曾任临时议政院首任议长、支撑临时政府二十年的李东宁在中国綦江去世。他的遗骨于1948年归国，与战友们一同安葬在孝昌公园。
    es:
      title: Yi Dong-nyeong muere en el exilio
      summary: Yi Dong-nyeong, primer presidente de la asamblea provisional coreana y pilar del Gobierno en el exilio durante veinte años, murió en Qijiang, China. Sus restos regresaron en 1948 y descansan con los de sus compañeros en el Parque Hyochang.
    pt:
      title: Yi Dong-nyeong morre no exílio
      summary: Yi Dong-nyeong, primeiro presidente da assembleia provisória coreana e pilar do governo no exílio por vinte anos, morreu em Qijiang, na China. Seus restos voltaram em 1948 e repousam com os de seus companheiros no Parque Hyochang.
    vi:
      title: Yi Dong-nyeong mất nơi đất khách
      summary: Yi Dong-nyeong, chủ tịch đầu tiên của nghị viện lâm thời và trụ cột của chính phủ lưu vong suốt hai mươi năm, mất ở Kỳ Giang, Trung Quốc. Di cốt ông hồi hương năm 1948 và nằm cùng các đồng chí trong Công viên Hyochang.
    th:
      title: อีดงนยองถึงแก่กรรมในต่างแดน
      summary: อีดงนยอง ประธานสภาเฉพาะกาลคนแรกและเสาหลักของรัฐบาลพลัดถิ่นนานยี่สิบปี ถึงแก่กรรมที่ฉีเจียง ประเทศจีน อัฐิกลับสู่มาตุภูมิใน ค.ศ. 1948 และฝังร่วมกับสหายที่สวนฮโยชาง
    id:
      title: Yi Dong-nyeong wafat di pengasingan
      summary: Yi Dong-nyeong, ketua pertama majelis sementara Korea dan penopang pemerintah pengasingan selama dua puluh tahun, wafat di Qijiang, Tiongkok. Jenazahnya dipulangkan pada 1948 dan dimakamkan bersama rekan-rekannya di Taman Hyochang.
