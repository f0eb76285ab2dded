- id: 2001-gwanbuk-ri-designated
  year: 2001
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-125988]
  source:
    dataset: khs
    reference: '1333404280000'
  texts:
    ko:
      title: 관북리 유적, 사적이 되다
      summary: 백제 마지막 도읍의 왕궁 터로 추정되는 부여 관북리 유적이 사적으로 지정되었습니다. 부소산 기슭의 이곳에서는 1982년부터 이어진 발굴로 네모난 연못과 도로, 배수 시설이 드러났습니다.
    en:
      title: Baekje's palace quarter is protected
      summary: The ruins at Gwanbuk-ri in Buyeo, thought to be the palace of Baekje's last capital, were named a Historic Site. Excavations begun in 1982 at the foot of Busosan Hill had revealed a rectangular pond, roads and drains.
    ja:
      title: 官北里遺跡が史跡に
      summary: 百済最後の都の王宮跡と推定される扶余の官北里遺跡が、史跡に指定されました。扶蘇山のふもとでは1982年からの発掘で、方形の池や道路、排水施設が見つかっていました。
    zh-Hans:
      title: 官北里遗址列为史迹
      summary: 被推定为百济最后一座都城王宫所在的扶余官北里遗址被指定为史迹。自1982年起，扶苏山脚下的发掘已揭露出方形池塘、道路和排水设施。
    es:
      title: Se protege el recinto palaciego de Baekje
      summary: Las ruinas de Gwanbuk-ri, en Buyeo, probable palacio de la última capital de Baekje, fueron declaradas Sitio Histórico. Las excavaciones iniciadas en 1982 al pie del monte Busosan habían revelado un estanque rectangular, calzadas y desagües.
    pt:
      title: A área do palácio de Baekje é protegida
      summary: As ruínas de Gwanbuk-ri, em Buyeo, provável palácio da última capital de Baekje, foram declaradas Sítio Histórico. Escavações iniciadas em 1982 ao pé do monte Busosan haviam revelado um lago retangular, ruas e canais de drenagem.
    vi:
      title: Khu hoàng cung Baekje được bảo vệ
      summary: Di tích Gwanbuk-ri ở Buyeo, được cho là hoàng cung tại kinh đô cuối cùng của Baekje, được xếp hạng Di tích Lịch sử. Các cuộc khai quật từ năm 1982 dưới chân núi Busosan đã làm lộ ra ao vuông, đường sá và cống thoát nước.
    th:
      title: คุ้มครองเขตวังแพ็กเจ
      summary: แหล่งควันบุกรีในพูยอ ซึ่งสันนิษฐานว่าเป็นวังในราชธานีสุดท้ายของแพ็กเจ ได้รับการขึ้นทะเบียนเป็นโบราณสถาน การขุดค้นเชิงเขาพูโซซันตั้งแต่ ค.ศ. 1982 เผยให้เห็นสระสี่เหลี่ยม ถนน และทางระบายน้ำ
    id:
      title: Kawasan istana Baekje dilindungi
      summary: Reruntuhan Gwanbuk-ri di Buyeo, yang diduga istana ibu kota terakhir Baekje, ditetapkan sebagai Situs Bersejarah. Penggalian sejak 1982 di kaki Bukit Busosan telah menyingkap kolam persegi, jalan, dan saluran air.
