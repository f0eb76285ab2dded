- id: 1932-jeju-haenyeo-protest
  year: 1932
  calendar: gregorian
  placeIds: [tour-130857]
  source:
    dataset: kowiki-article
    reference: 제주잠녀항쟁
  texts:
    ko:
      title: 제주 해녀 항일 시위
      summary: 해녀 1천여 명이 세화리에서 일본인 도사의 차를 에워싸고, 해산물을 헐값에 사들이는 조합에 항의했습니다. 가까운 제주해녀박물관과 기념탑이 여성들이 이끈 이 항쟁을 전합니다.
    en:
      title: Jeju's women divers protest
      summary: About a thousand women divers surrounded the Japanese governor's car at Sehwa to protest against a cooperative that bought their catch at unfair prices. The nearby Jeju Haenyeo Museum and a memorial tower recall this movement led by women.
    ja:
      title: 済州の海女が抗議
      summary: 約1000人の海女が細花里で日本人島司の車を取り囲み、海産物を安値で買いたたく組合に抗議しました。近くの済州海女博物館と記念塔が、女性たちが率いたこの運動を伝えています。
    zh-Hans:
      title: 济州海女抗争
      summary: 约一千名海女在细花里围住日本岛司的座车，抗议合作社压价收购海产。附近的济州海女博物馆和纪念塔记录着这场由女性领导的抗争。
    es:
      title: Protesta de las buceadoras de Jeju
      summary: Unas mil buceadoras rodearon el coche del gobernador japonés en Sehwa para protestar contra una cooperativa que compraba sus capturas a precios abusivos. El cercano Museo de las Haenyeo y un monumento recuerdan este movimiento dirigido por mujeres.
    pt:
      title: Protesto das mergulhadoras de Jeju
      summary: Cerca de mil mergulhadoras cercaram o carro do governador japonês em Sehwa, em protesto contra uma cooperativa que pagava preços injustos pelo que coletavam. Perto dali, o Museu das Haenyeo e um monumento lembram esse movimento liderado por mulheres.
    vi:
      title: Hải nữ Jeju biểu tình
      summary: Khoảng một nghìn hải nữ vây xe của viên quan người Nhật cai quản đảo tại Sehwa để phản đối hợp tác xã ép giá hải sản. Bảo tàng Hải nữ Jeju và đài tưởng niệm gần đó ghi nhớ phong trào do phụ nữ dẫn dắt này.
    th:
      title: หญิงนักดำน้ำเชจูประท้วง
      summary: หญิงนักดำน้ำราวหนึ่งพันคนล้อมรถของผู้ว่าการเกาะชาวญี่ปุ่นที่เซฮวา เพื่อประท้วงสหกรณ์ที่กดราคาอาหารทะเล พิพิธภัณฑ์แฮนยอเชจูและอนุสาวรีย์ใกล้กันบอกเล่าการต่อสู้ที่นำโดยผู้หญิงครั้งนี้
    id:
      title: Protes perempuan penyelam Jeju
      summary: Sekitar seribu perempuan penyelam mengepung mobil gubernur Jepang di Sehwa untuk memprotes koperasi yang membeli hasil laut mereka dengan harga murah. Museum Haenyeo Jeju dan tugu di dekatnya mengenang gerakan yang dipimpin perempuan ini.
