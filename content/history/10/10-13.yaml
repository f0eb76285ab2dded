- id: 1966-dharani-sutra-found
  year: 1966
  calendar: gregorian
  placeIds: [tour-126166]
  source:
    dataset: kowiki-article
    reference: 무구정광대다라니경
  texts:
    ko:
      title: 석가탑에서 다라니경이 나오다
      summary: 도굴꾼이 훼손한 불국사 석가탑을 고치던 중 탑 안에서 6미터가 넘는 가느다란 두루마리 불경이 발견되었습니다. 8세기 것으로 추정되어, 현존하는 가장 오래된 목판 인쇄물의 하나로 꼽힙니다.
    en:
      title: An ancient printed sutra is found
      summary: Workers repairing Bulguksa's Seokgatap Pagoda after an attempted robbery found a narrow Buddhist scroll over six metres long sealed inside. Usually dated to the eighth century, it ranks among the oldest woodblock prints in the world.
    ja:
      title: 釈迦塔から陀羅尼経を発見
      summary: 盗掘未遂で傷んだ仏国寺の釈迦塔を修理中、内部から長さ六メートルを超える細い経巻が見つかりました。8世紀のものとみられ、世界最古級の木版印刷物とされます。
    zh-Hans:
      title: 释迦塔中发现陀罗尼经
      summary: 修缮遭盗掘损坏的佛国寺释迦塔时，人们在塔内发现一卷六米多长的细窄佛经。一般认为它印于8世纪，是世界上现存最早的雕版印刷品之一。
    es:
      title: Aparece un antiguo sutra impreso
      summary: Al reparar la pagoda Seokgatap de Bulguksa tras un intento de robo, se halló sellado en su interior un estrecho rollo budista de más de seis metros. Fechado por lo general en el siglo octavo, es una de las xilografías más antiguas del mundo.
    pt:
      title: Um antigo sutra impresso é achado
      summary: No reparo do pagode Seokgatap, em Bulguksa, após uma tentativa de roubo, achou-se selado em seu interior um estreito rolo budista de mais de seis metros. Em geral datado do século oitavo, é uma das xilogravuras mais antigas do mundo.
    vi:
      title: Phát hiện bản kinh in cổ
      summary: Khi sửa tháp Seokgatap ở Chùa Bulguksa sau một vụ trộm bất thành, người ta thấy cuộn kinh dài hơn sáu mét được niêm kín bên trong. Thường được định vào thế kỷ 8, đây là một trong những bản in khắc gỗ cổ nhất thế giới.
    th:
      title: พบพระสูตรพิมพ์โบราณ
      summary: ระหว่างซ่อมเจดีย์ซอกกาทับของวัดพุลกุกซาหลังโจรพยายามลักขุด มีการพบม้วนพระสูตรยาวกว่าหกเมตรผนึกอยู่ภายใน สันนิษฐานว่ามาจากคริสต์ศตวรรษที่ 8 นับเป็นงานพิมพ์แกะไม้เก่าแก่ที่สุดชิ้นหนึ่งของโลก
    id:
      title: Sutra cetak kuno ditemukan
      summary: Saat memperbaiki Pagoda Seokgatap di Bulguksa usai upaya pencurian, pekerja menemukan gulungan kitab Buddha sepanjang enam meter lebih tersegel di dalamnya. Umumnya ditaksir dari abad kedelapan, inilah salah satu cetakan kayu tertua di dunia.
