- id: 561-changnyeong-stele-raised
  year: 561
  calendar: lunar
  placeIds: [tour-128678]
  source:
    dataset: web
    reference: https://history.ulsan.ac.kr/history/1613?action=view&no=58769
  texts:
    ko:
      title: 진흥왕, 창녕에 비를 세우다
      summary: 신라 진흥왕이 가야에서 얻은 땅 창녕에 고위 관리와 지휘관들을 모으고 그 일을 비석에 새겼습니다. 대가야 정복을 한 해 앞두고 세운 이 비는 지금도 창녕 읍내에 서 있습니다.
    en:
      title: King Jinheung marks his new frontier
      summary: King Jinheung of Silla gathered his ministers and commanders in Changnyeong, land won from Gaya, and had the occasion carved in stone. Raised a year before he conquered Daegaya, the stele still stands in a park in the town.
    ja:
      title: 真興王が昌寧に碑を建てる
      summary: 新羅の真興王は、伽耶から得た昌寧の地に高官や指揮官を集め、そのことを石に刻ませました。大伽耶征服の前年に建てられたこの碑は、今も町の公園に立っています。
    zh-Hans:
      title: 真兴王在昌宁立碑
      summary: 新罗真兴王在取自伽倻的昌宁召集大臣和将领，并刻石记事。这块立于征服大伽倻前一年的石碑，至今仍在昌宁城中的公园里。
    es:
      title: Jinheung marca su nueva frontera
      summary: El rey Jinheung de Silla reunió a sus ministros y generales en Changnyeong, tierra ganada a Gaya, y mandó grabar el encuentro en piedra. La estela, erigida un año antes de conquistar Daegaya, sigue en un parque de la localidad.
    pt:
      title: Jinheung marca sua nova fronteira
      summary: O rei Jinheung de Silla reuniu ministros e comandantes em Changnyeong, terra tomada de Gaya, e mandou gravar o encontro em pedra. Erguida um ano antes da conquista de Daegaya, a estela continua num parque da cidade.
    vi:
      title: Vua Jinheung dựng bia ở Changnyeong
      summary: Vua Jinheung của Silla họp các đại thần và tướng lĩnh tại Changnyeong, vùng đất giành từ Gaya, rồi cho khắc sự kiện lên đá. Tấm bia dựng một năm trước khi chinh phục Daegaya nay vẫn đứng trong một công viên của thị trấn.
    th:
      title: พระเจ้าชินฮึงปักศิลาที่ชายแดนใหม่
      summary: พระเจ้าชินฮึงแห่งชิลลาทรงเรียกเสนาบดีและแม่ทัพมาชุมนุมที่ชางนยองซึ่งได้มาจากคายา และให้สลักเหตุการณ์ลงบนหิน ศิลาที่ตั้งขึ้นหนึ่งปีก่อนพิชิตแทคายายังคงอยู่ในสวนกลางเมือง
    id:
      title: Jinheung menandai perbatasan barunya
      summary: Raja Jinheung dari Silla mengumpulkan menteri dan panglimanya di Changnyeong, wilayah yang direbut dari Gaya, lalu memahat peristiwa itu di batu. Prasasti yang didirikan setahun sebelum penaklukan Daegaya ini masih berdiri di taman kota.
