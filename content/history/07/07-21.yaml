- id: 1412-gyeonghoeru-dedication
  year: 1412
  calendar: gregorian
  lunarDate: { year: 1412, month: 6, day: 4 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wca_11206004_001
  texts:
    ko:
      title: 새 경회루에 기문을 짓다
      summary: 태종이 경복궁에 연못을 파고 큰 누각을 세우자, 재상 하륜이 그 내력을 담은 글을 지었습니다. 경회루라는 이름에는 임금과 신하가 덕으로 만난다는 뜻이 담겨 있습니다.
    en:
      title: An essay dedicates Gyeonghoeru
      summary: Minister Ha Ryun composed the dedication for the great pavilion and pond that King Taejong had just added to Gyeongbokgung Palace. Its name, Gyeonghoeru, celebrates the happy meeting of a virtuous ruler and his officials.
    ja:
      title: 慶会楼の記文が書かれる
      summary: 太宗が景福宮に池を掘って大きな楼閣を建て、宰相の河崙がその由来を記しました。慶会楼という名には、王と臣下が徳をもって出会うという意味が込められています。
    zh-Hans:
      title: 河崙撰写庆会楼记
      summary: 太宗在景福宫凿池建楼，宰相河崙撰文记述其始末。庆会楼之名，寓意君臣以德相会。
    es:
      title: Un texto dedica el pabellón Gyeonghoeru
      summary: El ministro Ha Ryun compuso la dedicatoria del gran pabellón con estanque que el rey Taejong añadió al Palacio Gyeongbokgung. Su nombre, Gyeonghoeru, celebra el feliz encuentro de un soberano virtuoso y sus ministros.
    pt:
      title: Um texto dedica o pavilhão Gyeonghoeru
      summary: O ministro Ha Ryun compôs a dedicatória do grande pavilhão com lago que o rei Taejong acrescentou ao Palácio Gyeongbokgung. O nome Gyeonghoeru celebra o feliz encontro de um soberano virtuoso com seus ministros.
    vi:
      title: Soạn bài ký lầu Gyeonghoeru
      summary: Tể tướng Ha Ryun soạn bài ký cho tòa lầu lớn bên hồ mà vua Taejong vừa dựng trong Cung điện Gyeongbokgung. Tên Gyeonghoeru mang ý vua tôi gặp gỡ nhau bằng đức.
    th:
      title: แต่งบทจารึกศาลาคยองฮเวรู
      summary: เสนาบดีฮารยุนแต่งบทบันทึกให้ศาลาใหญ่กลางสระที่พระเจ้าแทจงเพิ่งสร้างในพระราชวังคยองบกกุง ชื่อคยองฮเวรูหมายถึงการพบกันด้วยคุณธรรมของกษัตริย์กับขุนนาง
    id:
      title: Esai persembahan untuk Gyeonghoeru
      summary: Menteri Ha Ryun menulis esai untuk paviliun besar berkolam yang baru dibangun Raja Taejong di Istana Gyeongbokgung. Namanya, Gyeonghoeru, merayakan pertemuan raja yang bajik dengan para pejabatnya.
