- id: 1620-gyeongungung-halls-dismantled
  year: 1620
  calendar: gregorian
  lunarDate: { year: 1620, month: 10, day: 3 }
  placeIds: [tour-126509]
  source:
    dataset: annals
    reference: woa_11210003_007
  texts:
    ko:
      title: 경운궁 전각을 헐게 하다
      summary: 광해군이 경운궁의 전각을 헐어 나온 목재와 기와를 왕실 재정을 맡은 내수사로 보내라고 명했습니다. 오늘날의 덕수궁인 이곳은 1897년 고종이 옮겨 오면서 다시 큰 궁궐이 되었습니다.
    en:
      title: Halls come down at Gyeongungung
      summary: King Gwanghaegun ordered the timber and tiles from halls dismantled at Gyeongungung to be sent to the royal treasury. Known today as Deoksugung, it became a major palace again only when Gojong moved there in 1897.
    ja:
      title: 慶運宮の殿閣を取り壊す
      summary: 光海君は、慶運宮の殿閣を取り壊して出た木材と瓦を、王室の財政を担う役所に送るよう命じました。現在の徳寿宮であるこの宮が再び大きな宮殿となるのは、1897年に高宗が移ってからのことです。
    zh-Hans:
      title: 拆除庆运宫殿阁
      summary: 光海君下令，将拆除庆运宫殿阁所得的木材和瓦片送往掌管王室财政的内需司。这里就是今天的德寿宫，直到1897年高宗迁入，才再度成为重要宫殿。
    es:
      title: Se desmontan pabellones de Gyeongungung
      summary: El rey Gwanghaegun ordenó enviar a la tesorería real la madera y las tejas de los pabellones desmontados en Gyeongungung. Conocido hoy como Deoksugung, no volvió a ser un gran palacio hasta que Gojong se instaló allí en 1897.
    pt:
      title: Pavilhões de Gyeongungung são desmontados
      summary: O rei Gwanghaegun mandou enviar ao tesouro real a madeira e as telhas dos pavilhões desmontados em Gyeongungung. Hoje chamado Deoksugung, ele só voltou a ser um grande palácio quando Gojong se mudou para lá, em 1897.
    vi:
      title: Tháo dỡ điện các ở Gyeongungung
      summary: Vua Gwanghaegun ra lệnh chuyển gỗ và ngói từ các điện bị tháo dỡ ở Gyeongungung về kho của hoàng gia. Nơi này, nay là Cung điện Deoksugung, chỉ trở lại thành một cung điện lớn khi vua Gojong dời đến vào năm 1897.
    th:
      title: รื้อตำหนักในพระราชวังคยองอุนกุง
      summary: พระเจ้าควังแฮกุนมีรับสั่งให้ส่งไม้และกระเบื้องจากตำหนักที่รื้อในพระราชวังคยองอุนกุงไปยังพระคลังของราชวงศ์ วังแห่งนี้ซึ่งปัจจุบันคือท็อกซูกุงกลับมาเป็นพระราชวังสำคัญอีกครั้งเมื่อพระเจ้าโคจงย้ายมาประทับใน ค.ศ. 1897
    id:
      title: Balai-balai Gyeongungung dibongkar
      summary: Raja Gwanghaegun memerintahkan agar kayu dan genting dari balai yang dibongkar di Gyeongungung dikirim ke perbendaharaan kerajaan. Istana yang kini bernama Deoksugung ini baru kembali menjadi istana besar ketika Gojong pindah ke sana pada 1897.
