- id: 1398-first-strife-of-princes
  year: 1398
  calendar: gregorian
  lunarDate: { year: 1398, month: 8, day: 26 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: waa_10708026_001
  texts:
    ko:
      title: 제1차 왕자의 난
      summary: 태조가 경복궁에 앓아누운 밤, 왕자 이방원이 궁 밖에 군사를 모아 개국 공신 정도전을 죽였습니다. 궁에서 끌려 나온 이복동생 세자도 목숨을 잃었고, 이방원은 두 해 뒤 태종이 됩니다.
    en:
      title: The First Strife of Princes
      summary: While King Taejo lay ill in Gyeongbokgung Palace, his son Yi Bang-won gathered troops outside and killed the chief minister, Jeong Do-jeon. The crown prince, his half-brother, died too, and two years later Bang-won was king.
    ja:
      title: 第一次王子の乱
      summary: 太祖が景福宮で病に伏す夜、王子の李芳遠が宮外に兵を集め、重臣の鄭道伝を殺しました。異母弟の世子も命を落とし、芳遠は二年後に王となります。
    zh-Hans:
      title: 第一次王子之乱
      summary: 太祖卧病景福宫之夜，王子李芳远在宫外集兵，杀死重臣郑道传。身为世子的异母弟也遇害，两年后李芳远登上王位。
    es:
      title: Primera lucha de los príncipes
      summary: Con el rey Taejo enfermo en Gyeongbokgung, su hijo Yi Bang-won reunió tropas fuera y mató al ministro Jeong Do-jeon. También murió el heredero, su medio hermano, y dos años después Bang-won era rey.
    pt:
      title: Primeira luta dos príncipes
      summary: Com o rei Taejo doente em Gyeongbokgung, seu filho Yi Bang-won reuniu tropas do lado de fora e matou o ministro Jeong Do-jeon. O herdeiro, seu meio-irmão, também morreu, e dois anos depois Bang-won era rei.
    vi:
      title: Loạn vương tử lần thứ nhất
      summary: Khi vua Taejo nằm bệnh trong Gyeongbokgung, vương tử Yi Bang-won tụ quân bên ngoài và giết đại thần Jeong Do-jeon. Thế tử, em khác mẹ của ông, cũng bị giết, và hai năm sau ông lên ngôi.
    th:
      title: ศึกเจ้าชายครั้งที่หนึ่ง
      summary: ขณะพระเจ้าแทโจประชวรในคยองบกกุง เจ้าชายอีบังวอนรวมพลนอกวังและสังหารเสนาบดีชองโดจอน รัชทายาทซึ่งเป็นอนุชาต่างมารดาก็ถูกสังหาร และสองปีต่อมาบังวอนได้เป็นกษัตริย์
    id:
      title: Perseteruan Pangeran Pertama
      summary: Saat Raja Taejo sakit di Gyeongbokgung, putranya Yi Bang-won menghimpun pasukan di luar dan membunuh menteri Jeong Do-jeon. Putra mahkota, adik tirinya, ikut tewas, dan dua tahun kemudian Bang-won menjadi raja.
