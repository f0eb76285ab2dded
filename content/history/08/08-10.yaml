- id: 1699-ulleungdo-map-presented
  year: 1699
  calendar: gregorian
  lunarDate: { year: 1699, month: 7, day: 15 }
  placeIds: [tour-126101]
  source:
    dataset: annals
    reference: wsa_12507015_004
  texts:
    ko:
      title: 울릉도 지도를 그려 올리다
      summary: 월송 만호 전회일이 울릉도를 살피고 돌아와 섬의 지형을 그린 지도를 조정에 올렸습니다. 조선은 사람이 살지 못하게 한 이 섬에 그 뒤 이백 년 가까이 관리를 보내 순찰했습니다.
    en:
      title: A patrol brings back a map of Ulleungdo
      summary: Naval officer Jeon Hoe-il returned from inspecting Ulleungdo and presented the court with a drawing of its terrain. Joseon, which forbade settlement there, went on sending such patrols to the island for nearly two centuries.
    ja:
      title: 鬱陵島の地図が献上される
      summary: 鬱陵島を巡察した水軍の指揮官、田会一が、島の地形を描いた図を朝廷に提出しました。朝鮮は居住を禁じていたこの島に、その後も二百年近く巡察を送り続けました。
    zh-Hans:
      title: 巡察官进呈郁陵岛地图
      summary: 水军将领田会一巡察郁陵岛归来，向朝廷进呈了岛上的地形图。朝鲜虽禁止百姓在岛上定居，此后近两百年间仍不断派人巡查。
    es:
      title: Una patrulla trae un mapa de Ulleungdo
      summary: El oficial naval Jeon Hoe-il volvió de inspeccionar Ulleungdo y entregó a la corte un dibujo de su relieve. Joseon, que prohibía poblarla, siguió enviando patrullas durante casi dos siglos.
    pt:
      title: Uma patrulha traz um mapa de Ulleungdo
      summary: O oficial naval Jeon Hoe-il voltou de uma inspeção a Ulleungdo e entregou à corte um desenho do relevo. Joseon, que proibia povoá-la, continuou enviando patrulhas por quase dois séculos.
    vi:
      title: Dâng bản đồ đảo Ulleungdo
      summary: Tướng thủy quân Jeon Hoe-il đi tuần Ulleungdo về và dâng triều đình bản vẽ địa hình đảo. Joseon cấm dân định cư ở đó nhưng vẫn cử đoàn tuần tra suốt gần hai thế kỷ.
    th:
      title: ถวายแผนที่เกาะอุลลึงโด
      summary: นายทหารเรือชอนฮเวอิลกลับจากตรวจเกาะอุลลึงโดและถวายภาพภูมิประเทศแก่ราชสำนัก โชซอนห้ามตั้งถิ่นฐานบนเกาะ แต่ยังส่งคณะลาดตระเวนไปอีกเกือบสองร้อยปี
    id:
      title: Patroli membawa pulang peta Ulleungdo
      summary: Perwira laut Jeon Hoe-il kembali dari memeriksa Ulleungdo dan menyerahkan gambar medannya kepada istana. Joseon, yang melarang permukiman di sana, terus mengirim patroli selama hampir dua abad.
