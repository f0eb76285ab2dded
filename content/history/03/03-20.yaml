- id: 1902-seoul-incheon-telephone
  year: 1902
  calendar: gregorian
  placeIds: [tour-947611]
  source:
    dataset: kowiki-day-page
    reference: '03-20'
  texts:
    ko:
      title: 서울과 인천 사이 전화 개통
      summary: 궁궐과 관청에서만 쓰던 전화가 서울과 인천 사이에서 처음으로 일반에 열렸습니다. 전화선의 한쪽 끝이던 인천 개항장에는 그 무렵의 은행과 해운 회사 건물이 남아 있습니다.
    en:
      title: Public telephones link Seoul and Incheon
      summary: The telephone, until then reserved for the palace and government offices, was opened to the public on a line between Seoul and Incheon. Banks and shipping offices of that time still stand in the open port district at the Incheon end.
    ja:
      title: ソウルと仁川の間に電話開通
      summary: 王宮や官庁だけで使われていた電話が、ソウルと仁川の間で初めて一般に開放されました。回線の一方の端だった仁川の開港場には、当時の銀行や海運会社の建物が残っています。
    zh-Hans:
      title: 首尔至仁川电话开通
      summary: 原先只供宫廷和官署使用的电话，首次在首尔与仁川之间向公众开放。线路一端的仁川开港场，至今保留着当年的银行和海运公司建筑。
    es:
      title: El teléfono une Seúl e Incheon
      summary: El teléfono, reservado hasta entonces al palacio y a la administración, se abrió al público con una línea entre Seúl e Incheon. En el barrio del puerto abierto, extremo de aquella línea, siguen en pie bancos y navieras de la época.
    pt:
      title: O telefone liga Seul e Incheon
      summary: O telefone, até então restrito ao palácio e às repartições, foi aberto ao público numa linha entre Seul e Incheon. No bairro do porto aberto, uma das pontas da linha, ainda há bancos e companhias de navegação daquela época.
    vi:
      title: Điện thoại nối Seoul và Incheon
      summary: Điện thoại, vốn chỉ dành cho hoàng cung và công sở, lần đầu phục vụ công chúng trên tuyến Seoul và Incheon. Ở khu cảng mở Incheon, một đầu của đường dây, vẫn còn các ngân hàng và hãng tàu thời ấy.
    th:
      title: โทรศัพท์เชื่อมโซลกับอินชอน
      summary: โทรศัพท์ซึ่งเดิมใช้เฉพาะในวังและหน่วยราชการเปิดให้ประชาชนใช้บนสายระหว่างโซลกับอินชอน ย่านท่าเรือเปิดของอินชอนซึ่งเป็นปลายสายยังมีอาคารธนาคารและบริษัทเดินเรือจากยุคนั้น
    id:
      title: Telepon menghubungkan Seoul dan Incheon
      summary: Telepon, yang semula hanya untuk istana dan kantor pemerintah, dibuka bagi umum pada jalur Seoul dan Incheon. Gedung bank dan kantor pelayaran masa itu masih berdiri di kawasan pelabuhan terbuka Incheon, salah satu ujung jalurnya.
