- id: 1544-injong-enthroned
  year: 1544
  calendar: gregorian
  lunarDate: { year: 1544, month: 11, day: 20 }
  placeIds: [tour-126511]
  source:
    dataset: annals
    reference: wka_13911020_007
  texts:
    ko:
      title: 인종, 창경궁에서 즉위하다
      summary: 스물네 해를 세자로 지낸 인종이 창경궁 명정전 처마 아래에서 신하들의 하례를 받았습니다. 효성으로 이름난 그는 여덟 달 만에 숨져 조선에서 재위가 가장 짧은 왕이 되었습니다.
    en:
      title: Injong begins Joseon's shortest reign
      summary: After twenty-four years as crown prince, Injong received his officials' homage under the eaves of Myeongjeongjeon Hall at Changgyeonggung Palace. Known for his devotion to his parents, he died only eight months later.
    ja:
      title: 仁宗、昌慶宮で即位
      summary: 二十四年間世子だった仁宗が、昌慶宮の明政殿の軒下で臣下の祝賀を受けました。孝行で知られた王は八か月後に亡くなり、朝鮮で最も短い在位となりました。
    zh-Hans:
      title: 仁宗在昌庆宫即位
      summary: 做了二十四年世子的仁宗在昌庆宫明政殿檐下接受群臣朝贺。这位以孝闻名的国王八个月后去世，是朝鲜在位最短的君主。
    es:
      title: Empieza el reinado más breve de Joseon
      summary: Tras veinticuatro años como heredero, Injong recibió el homenaje de la corte bajo el alero del salón Myeongjeongjeon, en el Palacio Changgyeonggung. Célebre por su piedad filial, murió solo ocho meses después.
    pt:
      title: Começa o reinado mais curto de Joseon
      summary: Após vinte e quatro anos como herdeiro, Injong recebeu a homenagem da corte sob o beiral do salão Myeongjeongjeon, no Palácio Changgyeonggung. Célebre pela devoção filial, morreu apenas oito meses depois.
    vi:
      title: Triều vua ngắn nhất Joseon bắt đầu
      summary: Sau hai mươi tư năm làm thế tử, Injong nhận lễ mừng của bá quan dưới mái hiên điện Myeongjeongjeon ở Cung điện Changgyeonggung. Nổi tiếng hiếu thảo, ông qua đời chỉ tám tháng sau.
    th:
      title: รัชกาลที่สั้นที่สุดของโชซอนเริ่มขึ้น
      summary: หลังเป็นรัชทายาทยี่สิบสี่ปี พระเจ้าอินจงรับการถวายพระพรจากเหล่าขุนนางใต้ชายคาท้องพระโรงมยองจองจอนในพระราชวังชังกยองกุง กษัตริย์ผู้เลื่องชื่อด้านความกตัญญูสวรรคตในแปดเดือนต่อมา
    id:
      title: Masa takhta tersingkat Joseon dimulai
      summary: Setelah dua puluh empat tahun menjadi putra mahkota, Injong menerima sembah pejabat di bawah cucuran atap Balai Myeongjeongjeon, Istana Changgyeonggung. Raja yang terkenal berbakti ini wafat hanya delapan bulan kemudian.
