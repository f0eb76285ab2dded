- id: 1964-bugeun-ri-dolmen-designated
  year: 1964
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-125565]
  source:
    dataset: khs
    reference: '1332301370000'
  texts:
    ko:
      title: 강화 부근리 고인돌, 사적이 되다
      summary: 두 받침돌 위에 거대한 덮개돌을 얹은 강화 부근리의 청동기 시대 고인돌이 사적으로 지정되었습니다. 2000년에는 고창, 화순의 고인돌과 함께 세계유산에 올랐습니다.
    en:
      title: Ganghwa's great dolmen is protected
      summary: The Bronze Age dolmen at Bugeun-ri, a huge capstone resting on two upright slabs, was designated a Historic Site. In 2000 it joined the World Heritage List with the dolmens of Gochang and Hwasun.
    ja:
      title: 江華の支石墓が史跡に
      summary: 二枚の支石に巨大な蓋石を載せた、江華富近里の青銅器時代の支石墓が史跡に指定されました。2000年には高敞、和順の支石墓とともに世界遺産となりました。
    zh-Hans:
      title: 江华支石墓列为史迹
      summary: 江华富近里这座由两块立石托起巨大盖石的青铜时代支石墓被指定为史迹。2000年，它与高敞、和顺的支石墓一同列入世界遗产。
    es:
      title: Se protege el gran dolmen de Ganghwa
      summary: El dolmen de Bugeun-ri, una enorme losa de la Edad del Bronce sobre dos lajas verticales, fue declarado Sitio Histórico. En 2000 entró en el Patrimonio Mundial con los de Gochang y Hwasun.
    pt:
      title: O grande dólmen de Ganghwa é protegido
      summary: O dólmen de Bugeun-ri, enorme laje da Idade do Bronze sobre duas pedras verticais, foi declarado Sítio Histórico. Em 2000, entrou no Patrimônio Mundial com os de Gochang e Hwasun.
    vi:
      title: Mộ đá Ganghwa được xếp hạng
      summary: Mộ đá thời đồ đồng ở Bugeun-ri, với phiến nắp khổng lồ đặt trên hai tấm đá dựng, được xếp hạng di tích lịch sử. Năm 2000, mộ trở thành Di sản Thế giới cùng các mộ đá Gochang và Hwasun.
    th:
      title: ขึ้นทะเบียนสุสานหินคังฮวา
      summary: สุสานหินยุคสำริดที่พูกึนรี ซึ่งมีแผ่นหินมหึมาวางบนหินตั้งสองแผ่น ได้รับการขึ้นทะเบียนเป็นโบราณสถาน ต่อมาใน ค.ศ. 2000 ได้เป็นมรดกโลกพร้อมสุสานหินที่โคชังและฮวาซุน
    id:
      title: Dolmen besar Ganghwa dilindungi
      summary: Dolmen Zaman Perunggu di Bugeun-ri, berupa batu penutup raksasa di atas dua penyangga, ditetapkan sebagai Situs Bersejarah. Pada 2000 dolmen ini menjadi Warisan Dunia bersama dolmen Gochang dan Hwasun.
