- id: 1592-battle-of-dongnae
  year: 1592
  calendar: gregorian
  lunarDate: { year: 1592, month: 4, day: 15 }
  placeIds: [tour-2654613]
  source:
    dataset: kowiki-article
    reference: 동래성 전투
  texts:
    ko:
      title: 동래성 전투
      summary: 길을 내 달라는 일본군에게 동래 부사 송상현은 싸워 죽기는 쉬워도 길을 내주기는 어렵다고 답했습니다. 성은 그날로 함락되어 그와 많은 주민이 숨졌고, 뒷날 고쳐 쌓은 성벽이 부산의 언덕을 따라 남아 있습니다.
    en:
      title: The fall of Dongnae
      summary: Asked by the Japanese army for passage, the magistrate Song Sang-hyeon replied that it was easy to die fighting but hard to let them pass. Dongnae fell that day, with great loss of life, and its later walls still run along the hills of Busan.
    ja:
      title: 東莱城の戦い
      summary: 道を貸せと迫る日本軍に、府使の宋象賢は、戦って死ぬのはたやすいが道を貸すのは難しいと答えました。城はその日に落ちて多くの命が失われ、のちに築き直された城壁が釜山の丘に残っています。
    zh-Hans:
      title: 东莱城之战
      summary: 面对要求借道的日军，东莱府使宋象贤答道，战死易，假道难。城池当天陷落，死者众多，后来重修的城墙至今仍蜿蜒在釜山的山丘上。
    es:
      title: La caída de Dongnae
      summary: Cuando el ejército japonés exigió paso, el magistrado Song Sang-hyeon respondió que era fácil morir luchando, pero difícil dejarlos pasar. Dongnae cayó ese día, con muchas víctimas, y sus murallas posteriores aún recorren las colinas de Busan.
    pt:
      title: A queda de Dongnae
      summary: Quando o exército japonês exigiu passagem, o magistrado Song Sang-hyeon respondeu que era fácil morrer lutando, mas difícil deixá-los passar. Dongnae caiu naquele dia, com muitas mortes, e suas muralhas posteriores ainda percorrem as colinas de Busan.
    vi:
      title: Thành Dongnae thất thủ
      summary: Khi quân Nhật đòi mượn đường, quan phủ Song Sang-hyeon đáp rằng chết trận thì dễ, cho mượn đường thì khó. Dongnae thất thủ ngay hôm ấy với rất nhiều người chết, và tường thành xây lại về sau vẫn chạy dọc các ngọn đồi Busan.
    th:
      title: เมืองทงแนแตก
      summary: เมื่อทัพญี่ปุ่นขอทางผ่าน เจ้าเมืองซงซังฮยอนตอบว่าสู้จนตายนั้นง่าย แต่ให้ทางนั้นยาก ทงแนแตกในวันนั้นและมีผู้เสียชีวิตจำนวนมาก กำแพงที่สร้างใหม่ภายหลังยังทอดไปตามเนินเขาของปูซาน
    id:
      title: Jatuhnya Dongnae
      summary: Ketika tentara Jepang meminta jalan, bupati Song Sang-hyeon menjawab bahwa mati bertempur itu mudah, tetapi memberi jalan itu sulit. Dongnae jatuh hari itu dengan banyak korban, dan tembok yang dibangun kemudian masih menyusuri perbukitan Busan.
