- id: 1597-battle-of-myeongnyang
  year: 1597
  calendar: gregorian
  lunarDate: { year: 1597, month: 9, day: 16 }
  placeIds: [tour-126313]
  source:
    dataset: kowiki-article
    reference: 명량 해전
  texts:
    ko:
      title: 명량 대첩
      summary: 이순신이 단 열세 척으로 좁은 해협의 거센 물살을 이용해 130여 척의 일본 함대를 물리쳤습니다. 해남 우수영에서는 지금도 소리 내어 우는 울돌목의 물살을 내려다볼 수 있습니다.
    en:
      title: Battle of Myeongnyang
      summary: With only thirteen warships, Yi Sun-sin used the racing tide of a narrow strait to turn back more than 130 Japanese vessels. From Usuyeong in Haenam you can still watch and hear the current roar through the channel.
    ja:
      title: 鳴梁海戦
      summary: 李舜臣がわずか十三隻で、狭い海峡の急な潮流を生かし、130隻余りの日本の船団を退けました。海南の右水営からは、今もうなりを上げる潮を見下ろせます。
    zh-Hans:
      title: 鸣梁大捷
      summary: 李舜臣仅凭十三艘战船，借狭窄海峡的急流击退130多艘日本战船。在海南右水营，至今仍能俯瞰轰鸣的潮水。
    es:
      title: Batalla de Myeongnyang
      summary: Con solo trece naves de guerra, Yi Sun-sin aprovechó la veloz marea de un estrecho para rechazar a más de 130 barcos japoneses. Desde Usuyeong, en Haenam, aún se ve y se oye rugir la corriente.
    pt:
      title: Batalha de Myeongnyang
      summary: Com apenas treze navios de guerra, Yi Sun-sin usou a maré veloz de um estreito para repelir mais de 130 embarcações japonesas. De Usuyeong, em Haenam, ainda se vê e se ouve a correnteza rugir.
    vi:
      title: Đại thắng Myeongnyang
      summary: Chỉ với mười ba chiến thuyền, Yi Sun-sin lợi dụng dòng triều xiết ở eo biển hẹp đẩy lùi hơn 130 thuyền Nhật. Từ Usuyeong ở Haenam, nay vẫn thấy và nghe dòng nước gầm réo.
    th:
      title: ยุทธนาวีมยองนยัง
      summary: ด้วยเรือเพียงสิบสามลำ อีซุนชินใช้กระแสน้ำเชี่ยวในช่องแคบขับไล่เรือญี่ปุ่นกว่า 130 ลำ จากอูซูยองในแฮนัมยังมองเห็นและได้ยินเสียงน้ำคำรามจนทุกวันนี้
    id:
      title: Pertempuran Myeongnyang
      summary: Dengan tiga belas kapal perang saja, Yi Sun-sin memanfaatkan arus deras selat sempit untuk menghalau lebih dari 130 kapal Jepang. Dari Usuyeong di Haenam, gemuruh arus itu masih dapat dilihat dan didengar.
- id: 1900-imperial-ordinance-41
  year: 1900
  calendar: gregorian
  placeIds: [tour-126106, tour-126101]
  source:
    dataset: kowiki-day-page
    reference: '10-25'
  texts:
    ko:
      title: 대한제국 칙령 제41호
      summary: 대한제국이 울릉도를 군으로 올리고 죽도와 석도를 함께 관할하게 했습니다. 일본은 이의를 제기하지만 한국은 이 석도를 독도로 보며, 이날을 독도의 날로 기념합니다.
    en:
      title: Imperial Ordinance Forty-One
      summary: The Korean Empire made Ulleungdo a county with authority over the islets of Jukdo and Seokdo. Korea identifies Seokdo as Dokdo, a reading that Japan disputes, and many Koreans mark the date as Dokdo Day.
    ja:
      title: 大韓帝国勅令第41号
      summary: 大韓帝国が鬱陵島を郡に昇格させ、近くの竹嶼と石島も管轄させました。韓国は石島を独島とみなし、多くの韓国人がこの日を独島の日としていますが、日本はこの解釈に異を唱えています。
    zh-Hans:
      title: 大韩帝国第41号敕令
      summary: 大韩帝国把郁陵岛升格为郡，并令其管辖竹屿和石岛。韩国认为石岛即独岛，许多韩国人把这天作为独岛日纪念，日本则对此有异议。
    es:
      title: Ordenanza imperial cuarenta y uno
      summary: El Imperio coreano hizo de Ulleungdo un condado con autoridad sobre los islotes de Jukdo y Seokdo. Corea identifica Seokdo con Dokdo, lectura que Japón discute, y muchos coreanos celebran la fecha como Día de Dokdo.
    pt:
      title: Decreto imperial quarenta e um
      summary: O Império Coreano fez de Ulleungdo um condado com autoridade sobre as ilhotas de Jukdo e Seokdo. A Coreia identifica Seokdo como Dokdo, leitura que o Japão contesta, e muitos coreanos celebram a data como Dia de Dokdo.
    vi:
      title: Sắc lệnh số 41
      summary: Đế quốc Đại Hàn nâng Ulleungdo thành huyện, quản lý cả hai đảo nhỏ Jukdo và Seokdo. Hàn Quốc coi Seokdo là Dokdo và nhiều người Hàn kỷ niệm ngày này là Ngày Dokdo, còn Nhật Bản phản đối cách hiểu đó.
    th:
      title: พระราชกฤษฎีกาฉบับที่ 41
      summary: จักรวรรดิเกาหลียกอุลลึงโดเป็นอำเภอและให้ดูแลเกาะชุกโดกับซอกโด เกาหลีถือว่าซอกโดคือทกโดและชาวเกาหลีจำนวนมากรำลึกวันนี้เป็นวันทกโด ขณะที่ญี่ปุ่นโต้แย้งการตีความนี้
    id:
      title: Titah Kekaisaran Nomor 41
      summary: Kekaisaran Korea menjadikan Ulleungdo kabupaten yang membawahi pulau kecil Jukdo dan Seokdo. Korea memaknai Seokdo sebagai Dokdo, tafsir yang dibantah Jepang, dan banyak orang Korea memperingati tanggal ini sebagai Hari Dokdo.
