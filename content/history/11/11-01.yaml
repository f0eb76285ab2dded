- id: 1909-changgyeonggung-zoo-opens
  year: 1909
  calendar: gregorian
  placeIds: [tour-126511]
  source:
    dataset: annals
    reference: wzb_10211001_002
  texts:
    ko:
      title: 창경궁에 동물원이 열리다
      summary: 일본의 주도로 전각을 헐고 만든 창경궁의 동물원과 식물원이 일반에 공개되었습니다. 동물들은 1980년대에 떠났지만, 그때 지은 흰 유리 온실은 연못 뒤에 남아 있습니다.
    en:
      title: A zoo opens inside Changgyeonggung
      summary: A zoo and botanical garden, laid out under Japanese direction in place of royal halls, opened to the public at Changgyeonggung Palace. The animals left in the 1980s, but the white glasshouse still stands behind the pond.
    ja:
      title: 昌慶宮に動物園が開園
      summary: 日本の主導で殿閣を壊して造られた昌慶宮の動物園と植物園が、一般に公開されました。動物は1980年代に去りましたが、白いガラスの大温室は池の奥に残っています。
    zh-Hans:
      title: 昌庆宫动物园开放
      summary: 在日本主导下拆除殿阁而建的昌庆宫动物园和植物园向公众开放。动物已在20世纪80年代迁走，白色玻璃温室仍留在池塘后面。
    es:
      title: Abre un zoo en Changgyeonggung
      summary: Un zoo y un jardín botánico, creados bajo dirección japonesa donde había salas reales, abrieron al público en el Palacio Changgyeonggung. Los animales se fueron en los años ochenta, pero el invernadero blanco sigue tras el estanque.
    pt:
      title: Um zoológico abre em Changgyeonggung
      summary: Um zoológico e um jardim botânico, criados sob direção japonesa no lugar de salões reais, abriram ao público no Palácio Changgyeonggung. Os animais saíram nos anos 1980, mas a estufa branca continua atrás do lago.
    vi:
      title: Vườn thú mở cửa trong Changgyeonggung
      summary: Vườn thú và vườn bách thảo do Nhật chủ trương xây trên nền điện các mở cửa đón công chúng trong Cung điện Changgyeonggung. Muông thú dời đi vào thập niên 1980, nhưng nhà kính trắng vẫn còn sau hồ.
    th:
      title: เปิดสวนสัตว์ในชังกยองกุง
      summary: สวนสัตว์และสวนพฤกษศาสตร์ที่ญี่ปุ่นให้รื้อตำหนักเพื่อสร้างเปิดให้ชมในพระราชวังชังกยองกุง สัตว์ย้ายออกในทศวรรษ 1980 แต่เรือนกระจกสีขาวยังอยู่หลังสระ
    id:
      title: Kebun binatang dibuka di Changgyeonggung
      summary: Kebun binatang dan kebun raya, yang dibangun atas arahan Jepang menggantikan balai kerajaan, dibuka untuk umum di Istana Changgyeonggung. Satwanya pindah pada 1980-an, tetapi rumah kaca putihnya masih berdiri di balik kolam.
