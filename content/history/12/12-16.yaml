- id: 1598-battle-of-noryang
  year: 1598
  calendar: gregorian
  lunarDate: { year: 1598, month: 11, day: 19 }
  placeIds: [tour-129480]
  source:
    dataset: kowiki-article
    reference: 노량 해전
  texts:
    ko:
      title: 노량 해전과 이순신의 전사
      summary: 조선과 명의 함대가 철수하는 일본군을 크게 깨뜨린 칠 년 전쟁의 마지막 싸움에서 이순신이 총탄에 맞아 숨졌습니다. 그의 유해가 처음 뭍에 오른 남해 관음포에 사당이 있습니다.
    en:
      title: Admiral Yi Sun-sin falls at Noryang
      summary: Korean and Ming fleets defeated the withdrawing Japanese in the last battle of the seven-year war, but Yi Sun-sin was killed by a bullet. A shrine at Gwaneumpo on Namhae marks where his body was first brought ashore.
    ja:
      title: 露梁海戦と李舜臣の戦死
      summary: 七年の戦争の最後の海戦で、朝鮮と明の艦隊は撤退する日本軍に大打撃を与えましたが、李舜臣は銃弾に倒れました。遺体が初めて陸に揚げられた南海の観音浦に祠堂があります。
    zh-Hans:
      title: 李舜臣战死露梁
      summary: 在七年战争的最后一战中，朝鲜与明朝水军重创撤退的日军，李舜臣却中弹身亡。他的遗体最先上岸的南海观音浦建有祠堂。
    es:
      title: Yi Sun-sin cae en Noryang
      summary: Las flotas coreana y Ming vencieron a los japoneses en retirada en la última batalla de siete años de guerra, pero una bala mató a Yi Sun-sin. Un santuario en Gwaneumpo, en Namhae, señala dónde llegó primero a tierra su cuerpo.
    pt:
      title: Yi Sun-sin tomba em Noryang
      summary: As frotas coreana e Ming venceram os japoneses em retirada na última batalha de sete anos de guerra, mas uma bala matou Yi Sun-sin. Um santuário em Gwaneumpo, em Namhae, marca onde seu corpo chegou primeiro à terra.
    vi:
      title: Yi Sun-sin tử trận ở Noryang
      summary: Thủy quân Joseon và nhà Minh thắng quân Nhật đang rút lui trong trận cuối của cuộc chiến bảy năm, nhưng Yi Sun-sin trúng đạn hy sinh. Ngôi đền ở Gwaneumpo, Namhae, đánh dấu nơi thi hài ông được đưa lên bờ đầu tiên.
    th:
      title: อีซุนชินสิ้นชีพที่โนรยัง
      summary: กองเรือเกาหลีและหมิงชนะญี่ปุ่นที่กำลังถอยทัพในศึกสุดท้ายของสงครามเจ็ดปี แต่อีซุนชินถูกยิงเสียชีวิต ศาลที่ควานึมโพบนเกาะนัมแฮคือจุดที่นำร่างของเขาขึ้นฝั่งเป็นแห่งแรก
    id:
      title: Yi Sun-sin gugur di Noryang
      summary: Armada Korea dan Ming mengalahkan Jepang yang sedang mundur dalam pertempuran terakhir perang tujuh tahun, tetapi Yi Sun-sin tewas tertembak. Kuil di Gwaneumpo, Namhae, menandai tempat jenazahnya pertama didaratkan.
