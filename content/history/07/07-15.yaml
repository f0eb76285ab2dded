- id: 1967-hwangudan-designated
  year: 1967
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-250299]
  source:
    dataset: khs
    reference: '1331101570000'
  texts:
    ko:
      title: 환구단, 사적이 되다
      summary: 고종이 하늘에 제사를 올리고 황제가 된 환구단이 사적으로 지정되었습니다. 제단은 일제강점기에 호텔을 지으며 헐렸지만, 팔각 건물 황궁우는 빌딩 사이에 남아 있습니다.
    en:
      title: Hwangudan becomes a Historic Site
      summary: The place where Gojong sacrificed to heaven and became emperor was given legal protection. The altar itself had been razed for a hotel in colonial times, but its octagonal shrine still stands among Seoul's towers.
    ja:
      title: 圜丘壇が史跡に
      summary: 高宗が天を祀って皇帝に即位した圜丘壇が、史跡に指定されました。祭壇は植民地時代にホテル建設で壊されましたが、八角形の皇穹宇がソウルのビルの間に残っています。
    zh-Hans:
      title: 圜丘坛列为史迹
      summary: 高宗祭天称帝的圜丘坛被指定为史迹。祭坛在殖民时期因修建饭店而拆除，八角形的皇穹宇仍立在首尔的高楼之间。
    es:
      title: Hwangudan, declarado Sitio Histórico
      summary: Se protegió el lugar donde Gojong hizo ofrendas al cielo y se proclamó emperador. El altar fue demolido en la época colonial para levantar un hotel, pero su santuario octogonal sigue entre los rascacielos de Seúl.
    pt:
      title: Hwangudan vira Sítio Histórico
      summary: Foi protegido o lugar onde Gojong fez oferendas ao céu e se tornou imperador. O altar fora demolido no período colonial para dar lugar a um hotel, mas o santuário octogonal resiste entre os prédios de Seul.
    vi:
      title: Hwangudan thành di tích lịch sử
      summary: Nơi vua Gojong tế trời và lên ngôi hoàng đế được xếp hạng bảo vệ. Đàn tế đã bị phá để xây khách sạn thời thuộc địa, nhưng điện thờ bát giác vẫn đứng giữa các cao ốc Seoul.
    th:
      title: ฮวันกูดันเป็นโบราณสถาน
      summary: สถานที่ที่พระเจ้าโคจงบวงสรวงสวรรค์และขึ้นเป็นจักรพรรดิได้รับการคุ้มครอง แท่นบูชาถูกรื้อเพื่อสร้างโรงแรมในสมัยอาณานิคม แต่ศาลแปดเหลี่ยมยังตั้งอยู่ท่ามกลางตึกสูงของกรุงโซล
    id:
      title: Hwangudan menjadi Situs Bersejarah
      summary: Tempat Gojong memuja langit dan menjadi kaisar mendapat perlindungan hukum. Altarnya dibongkar untuk hotel pada masa kolonial, tetapi kuil segi delapannya masih berdiri di antara gedung tinggi Seoul.
