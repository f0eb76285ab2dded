- id: 1895-ulleungdo-superintendent
  year: 1895
  calendar: gregorian
  lunarDate: { year: 1895, month: 8, day: 16 }
  placeIds: [tour-126101]
  source:
    dataset: annals
    reference: wza_13208016_003
  texts:
    ko:
      title: 울릉도에 도감을 두다
      summary: 조정이 울릉도의 행정을 맡을 도감을 두기로 했습니다. 오랫동안 비워 두었던 섬에 1880년대부터 개척민이 들어와 마을을 이루자 내린 조치입니다.
    en:
      title: Ulleungdo gets a superintendent
      summary: The government created the post of island superintendent to administer Ulleungdo. After centuries in which settlement was banned, pioneers had been clearing fields and founding villages on its steep slopes since the 1880s.
    ja:
      title: 鬱陵島に島監を置く
      summary: 政府は鬱陵島の行政を担う島監を置くことにしました。何世紀も居住が禁じられていた島には、1880年代から開拓民が入り、急斜面に畑を開いて村を作っていました。
    zh-Hans:
      title: 郁陵岛设岛监
      summary: 朝廷决定设置岛监管理郁陵岛。这座数百年间禁止定居的岛屿，自19世纪80年代起已有拓荒者在陡坡上开垦田地、建起村落。
    es:
      title: Ulleungdo tiene superintendente
      summary: El Gobierno creó el cargo de superintendente insular para administrar Ulleungdo. Tras siglos en que estuvo prohibido poblarla, los colonos roturaban campos y fundaban aldeas en sus empinadas laderas desde la década de 1880.
    pt:
      title: Ulleungdo ganha um superintendente
      summary: O governo criou o cargo de superintendente insular para administrar Ulleungdo. Após séculos em que foi proibido povoá-la, colonos abriam lavouras e fundavam aldeias em suas encostas íngremes desde a década de 1880.
    vi:
      title: Đặt chức đảo giám ở Ulleungdo
      summary: Triều đình đặt chức đảo giám để cai quản Ulleungdo. Sau nhiều thế kỷ cấm định cư, dân khai hoang đã vỡ đất, lập làng trên những sườn dốc của đảo từ thập niên 1880.
    th:
      title: ตั้งผู้ดูแลเกาะอุลลึงโด
      summary: รัฐบาลตั้งตำแหน่งผู้ดูแลเพื่อปกครองเกาะอุลลึงโด หลังห้ามตั้งถิ่นฐานมาหลายร้อยปี ผู้บุกเบิกได้เข้ามาถางไร่และตั้งหมู่บ้านบนลาดเขาสูงชันตั้งแต่ทศวรรษ 1880
    id:
      title: Ulleungdo mendapat pengawas
      summary: Pemerintah membentuk jabatan pengawas untuk mengurus Ulleungdo. Setelah berabad-abad dilarang dihuni, lereng curam pulau itu dibuka para perintis menjadi ladang dan desa sejak 1880-an.
