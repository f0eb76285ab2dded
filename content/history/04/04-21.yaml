- id: 1999-queen-elizabeth-at-hahoe
  year: 1999
  calendar: gregorian
  placeIds: [tour-894027]
  source:
    dataset: tourapi
    reference: '894027'
  texts:
    ko:
      title: 하회마을의 여왕 생일상
      summary: 한국을 국빈 방문한 영국의 엘리자베스 2세가 안동 하회마을에서 일흔세 번째 생일을 맞았습니다. 여왕은 탈춤을 보고 전통 생일상을 받았으며, 신을 벗고 한옥 마루에 올라 화제가 되었습니다.
    en:
      title: A royal birthday in Hahoe Village
      summary: On a state visit to Korea, Queen Elizabeth the Second spent her seventy-third birthday in Hahoe Village, Andong. She watched a mask dance, was served a traditional birthday table and made headlines by taking off her shoes to enter a house.
    ja:
      title: 河回村で迎えた女王の誕生日
      summary: 韓国を国賓として訪れたイギリスのエリザベス2世が、安東の河回村で73歳の誕生日を迎えました。女王は仮面劇を見て伝統の祝い膳を受け、靴を脱いで家に上がったことが話題になりました。
    zh-Hans:
      title: 女王在河回村过生日
      summary: 对韩国进行国事访问的英国女王伊丽莎白二世在安东河回村度过七十三岁生日。她观看假面舞，接受传统寿宴，还因脱鞋走进韩屋而成为新闻。
    es:
      title: Un cumpleaños real en Hahoe
      summary: De visita de Estado en Corea, la reina Isabel Segunda cumplió setenta y tres años en la aldea de Hahoe, en Andong. Vio una danza de máscaras, recibió una mesa tradicional de cumpleaños y fue noticia al descalzarse para entrar en una casa.
    pt:
      title: Um aniversário real em Hahoe
      summary: Em visita de Estado à Coreia, a rainha Elizabeth Segunda fez setenta e três anos na aldeia de Hahoe, em Andong. Viu uma dança de máscaras, ganhou uma mesa tradicional de aniversário e virou notícia ao tirar os sapatos para entrar numa casa.
    vi:
      title: Sinh nhật nữ hoàng ở làng Hahoe
      summary: Trong chuyến thăm cấp nhà nước, Nữ hoàng Anh Elizabeth Đệ nhị đón sinh nhật thứ bảy mươi ba tại làng Hahoe, Andong. Bà xem múa mặt nạ, dự mâm cỗ truyền thống và gây chú ý khi cởi giày bước vào nhà.
    th:
      title: วันประสูติราชินีที่หมู่บ้านฮาฮเว
      summary: ระหว่างเสด็จเยือนเกาหลี สมเด็จพระราชินีนาถเอลิซาเบธที่ 2 ทรงฉลอง 73 พรรษาที่หมู่บ้านฮาฮเวในอันดง พระองค์ทอดพระเนตรระบำหน้ากาก รับสำรับวันเกิดแบบดั้งเดิม และเป็นข่าวเมื่อถอดฉลองพระบาทก่อนขึ้นเรือน
    id:
      title: Ulang tahun ratu di Desa Hahoe
      summary: Dalam kunjungan kenegaraan ke Korea, Ratu Elizabeth Kedua merayakan ulang tahun ketujuh puluh tiga di Desa Hahoe, Andong. Ia menonton tari topeng, disuguhi hidangan ulang tahun tradisional, dan menjadi berita karena melepas sepatu saat masuk rumah.
