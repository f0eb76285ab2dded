- id: 2007-haeinsa-vairocana-hall
  year: 2007
  calendar: gregorian
  placeIds: [tour-126175]
  source:
    dataset: kowiki-article
    reference: 해인사
  texts:
    ko:
      title: 해인사 대비로전 낙성
      summary: 노무현 대통령이 참석한 가운데 해인사에 새 법당 대비로전이 문을 열었습니다. 9세기 말에 만든 것으로 보이는, 한국에서 가장 오래된 목조 불상 한 쌍을 모시려고 지은 건물입니다.
    en:
      title: Haeinsa opens a hall for twin Buddhas
      summary: President Roh Moo-hyun attended the dedication of Daebirojeon, a new hall at Haeinsa Temple. It was built for a pair of Vairocana figures thought to date from the late ninth century, Korea's oldest wooden Buddhas.
    ja:
      title: 海印寺の大毘盧殿が落成
      summary: 盧武鉉大統領が参列する中、海印寺の大毘盧殿が落成しました。9世紀末の作とみられる、韓国最古の木造仏である一対の毘盧遮那仏を安置するための建物です。
    zh-Hans:
      title: 海印寺大毗卢殿落成
      summary: 卢武铉总统出席了海印寺大毗卢殿的落成法会。此殿为供奉一对据信造于9世纪末的毗卢遮那佛像而建，它们是韩国最古老的木雕佛像。
    es:
      title: Haeinsa estrena sala para dos budas
      summary: El presidente Roh Moo-hyun asistió a la inauguración de Daebirojeon, una nueva sala del Templo Haeinsa. Acoge dos imágenes de Vairocana atribuidas a finales del siglo noveno, los budas de madera más antiguos de Corea.
    pt:
      title: Haeinsa inaugura salão para dois budas
      summary: O presidente Roh Moo-hyun assistiu à inauguração de Daebirojeon, novo salão do Templo Haeinsa. Ele abriga duas imagens de Vairocana atribuídas ao fim do século nono, os budas de madeira mais antigos da Coreia.
    vi:
      title: Haeinsa khánh thành điện thờ đôi tượng Phật
      summary: Tổng thống Roh Moo-hyun dự lễ khánh thành điện Daebirojeon ở Chùa Haeinsa. Điện thờ đôi tượng Phật Tỳ Lô Giá Na được cho là từ cuối thế kỷ 9, những tượng Phật gỗ cổ nhất Hàn Quốc.
    th:
      title: วัดแฮอินซาเปิดวิหารพระคู่
      summary: ประธานาธิบดีโนมูฮยอนร่วมพิธีเปิดวิหารแทบีโรจอนที่วัดแฮอินซา วิหารสร้างเพื่อประดิษฐานพระไวโรจนพุทธะหนึ่งคู่ ซึ่งเป็นพระพุทธรูปไม้เก่าแก่ที่สุดของเกาหลีและเชื่อว่ามาจากปลายคริสต์ศตวรรษที่ 9
    id:
      title: Haeinsa meresmikan balai Buddha kembar
      summary: Presiden Roh Moo-hyun menghadiri peresmian Daebirojeon di Kuil Haeinsa. Balai baru itu menaungi sepasang arca Wairocana yang diduga dari akhir abad kesembilan, arca Buddha kayu tertua di Korea.
