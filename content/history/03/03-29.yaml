- id: 1795-procession-to-hwaseong
  year: 1795
  calendar: gregorian
  lunarDate: { year: 1795, month: 2, day: 9, isLeapMonth: true }
  placeIds: [tour-127447, tour-125555]
  source:
    dataset: annals
    reference: wva_11902109_001
  texts:
    ko:
      title: 정조의 화성 행차
      summary: 정조가 어머니 혜경궁 홍씨를 모시고 창덕궁을 나서 배다리로 한강을 건너는 8일간의 행차에 올랐습니다. 목적지는 새 도시 화성과, 오늘날 융릉이라 부르는 아버지 사도세자의 무덤이었습니다.
    en:
      title: King Jeongjo's great procession sets out
      summary: King Jeongjo left Seoul with his mother, Lady Hyegyeong, crossing the Han River on a bridge of boats to begin an eight-day journey. They were bound for his new city of Hwaseong and for his father's tomb, now called Yungneung.
    ja:
      title: 正祖の華城行幸
      summary: 正祖は母の恵慶宮とともに都を出て、舟橋で漢江を渡り、8日間の行幸を始めました。行き先は新しい都市の華城と、今日隆陵と呼ばれる父の墓でした。
    zh-Hans:
      title: 正祖华城出巡
      summary: 正祖陪同母亲惠庆宫离开都城，经浮桥渡过汉江，开始为期八天的出巡。目的地是新城华城，以及今天称为隆陵的父亲之墓。
    es:
      title: Parte la gran procesión de Jeongjo
      summary: El rey Jeongjo salió de Seúl con su madre, la dama Hyegyeong, y cruzó el río Han por un puente de barcas para iniciar un viaje de ocho días. Iban a su nueva ciudad, Hwaseong, y a la tumba de su padre, hoy llamada Yungneung.
    pt:
      title: Parte o grande cortejo de Jeongjo
      summary: O rei Jeongjo deixou Seul com a mãe, a dama Hyegyeong, e cruzou o rio Han por uma ponte de barcos, iniciando uma viagem de oito dias. Iam à sua nova cidade, Hwaseong, e ao túmulo de seu pai, hoje chamado Yungneung.
    vi:
      title: Đoàn ngự giá của vua Jeongjo lên đường
      summary: Vua Jeongjo cùng mẹ là bà Hyegyeong rời Seoul, qua sông Hàn bằng cầu ghép thuyền, mở đầu chuyến đi tám ngày. Điểm đến là đô thị mới Hwaseong và mộ cha ông, nay gọi là lăng Yungneung.
    th:
      title: ขบวนเสด็จของพระเจ้าชองโจ
      summary: พระเจ้าชองโจเสด็จออกจากโซลพร้อมพระมารดาฮเยกยอง ข้ามแม่น้ำฮันด้วยสะพานเรือ เริ่มการเดินทางแปดวัน จุดหมายคือเมืองใหม่ฮวาซองและสุสานของพระบิดา ซึ่งปัจจุบันเรียกว่ายุงนึง
    id:
      title: Arak-arakan besar Raja Jeongjo berangkat
      summary: Raja Jeongjo meninggalkan Seoul bersama ibunya, Putri Hyegyeong, menyeberangi Sungai Han lewat jembatan perahu untuk memulai perjalanan delapan hari. Tujuannya kota baru Hwaseong dan makam ayahnya, yang kini disebut Yungneung.
