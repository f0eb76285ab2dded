- id: 1866-yanghwajin-reinforced
  year: 1866
  calendar: gregorian
  lunarDate: { year: 1866, month: 9, day: 15 }
  placeIds: [tour-126528]
  source:
    dataset: annals
    reference: wza_10309015_005
  texts:
    ko:
      title: 양화진에 군사를 보내다
      summary: 프랑스군이 강화도를 점령하자 조정은 한강의 길목인 양화진에 수원의 군사 오백 명을 더 보냈습니다. 이 무렵부터 나루 옆 절벽에서 천주교 신자들이 처형되어 절두산이라는 이름이 생겼습니다.
    en:
      title: Troops are sent to guard Yanghwajin
      summary: With French forces holding Ganghwa, the court ordered five hundred soldiers to Yanghwajin, the river approach to Seoul. From that autumn Catholics were executed on the bluff there, giving it the name Jeoldusan, or beheading hill.
    ja:
      title: 楊花津に兵を送る
      summary: フランス軍が江華島を占領すると、朝廷は漢江の要所である楊花津に五百人の兵を送りました。この秋から渡し場脇の崖でカトリック信者が処刑され、切頭山の名が生まれました。
    zh-Hans:
      title: 增兵杨花津
      summary: 法军占领江华岛后，朝廷向汉江要冲杨花津增派五百名士兵。从这年秋天起，天主教徒在渡口旁的山崖被处决，切头山因此得名。
    es:
      title: Refuerzos para Yanghwajin
      summary: Con los franceses en Ganghwa, la corte envió quinientos soldados a Yanghwajin, acceso fluvial a Seúl. Desde ese otoño se ejecutó a católicos en su risco, llamado por ello Jeoldusan, colina de las decapitaciones.
    pt:
      title: Reforços para Yanghwajin
      summary: Com os franceses em Ganghwa, a corte enviou quinhentos soldados a Yanghwajin, acesso fluvial a Seul. Desde aquele outono, católicos foram executados no penhasco local, daí o nome Jeoldusan, colina das decapitações.
    vi:
      title: Tăng quân giữ bến Yanghwajin
      summary: Khi quân Pháp chiếm Ganghwa, triều đình điều năm trăm lính tới Yanghwajin, cửa ngõ đường sông vào Seoul. Từ mùa thu ấy, giáo dân bị xử tử trên vách đá cạnh bến, nên có tên Jeoldusan, tức núi chém đầu.
    th:
      title: ส่งทหารรักษายังฮวาจิน
      summary: เมื่อฝรั่งเศสยึดคังฮวา ราชสำนักส่งทหารห้าร้อยนายไปยังฮวาจิน ทางน้ำเข้าสู่โซล นับจากฤดูใบไม้ร่วงนั้นชาวคาทอลิกถูกประหารบนผาข้างท่าเรือ จึงได้ชื่อชอลดูซันหรือเขาตัดหัว
    id:
      title: Pasukan dikirim ke Yanghwajin
      summary: Saat Prancis menduduki Ganghwa, istana mengirim lima ratus prajurit ke Yanghwajin, jalur sungai menuju Seoul. Sejak musim gugur itu umat Katolik dieksekusi di tebingnya, sehingga dinamai Jeoldusan, bukit pemenggalan.
