- id: 1840-kim-jeong-hui-exiled
  year: 1840
  calendar: gregorian
  lunarDate: { year: 1840, month: 9, day: 4 }
  placeIds: [tour-127520]
  source:
    dataset: annals
    reference: wxa_10609004_003
  texts:
    ko:
      title: 김정희, 제주 유배를 명받다
      summary: 정쟁에 휘말린 김정희가 죽음을 면하고 제주 대정의 가시 울타리 안에 갇히는 형을 받았습니다. 복원된 그 유배지에서 그는 추사체를 다듬고 세한도를 그렸습니다.
    en:
      title: Kim Jeong-hui is banished to Jeju
      summary: Caught in a factional purge, the scholar Kim Jeong-hui was sentenced to confinement behind a thorn hedge at Daejeong on Jeju. In that exile, now recalled by a rebuilt cottage, he perfected his calligraphy and painted Sehando.
    ja:
      title: 金正喜、済州島へ流刑に
      summary: 政争に巻き込まれた金正喜が、済州の大静でいばらの垣の中に幽閉される刑を受けました。今は家が復元されているその地で、独自の書を磨き、歳寒図を描きました。
    zh-Hans:
      title: 金正喜被流放济州
      summary: 卷入党争的金正喜被判流放济州大静，圈禁于荆棘围篱之内。他在如今已复原的流放地锤炼书法，画下了《岁寒图》。
    es:
      title: Destierran a Kim Jeong-hui a Jeju
      summary: Víctima de una purga entre facciones, el erudito Kim Jeong-hui fue condenado a vivir tras un seto de espinos en Daejeong, Jeju. En aquel destierro, que hoy recuerda una casa reconstruida, perfeccionó su caligrafía y pintó Sehando.
    pt:
      title: Kim Jeong-hui é banido para Jeju
      summary: Vítima de um expurgo entre facções, o erudito Kim Jeong-hui foi condenado a viver atrás de uma cerca de espinhos em Daejeong, Jeju. Nesse exílio, hoje lembrado por uma casa reconstruída, aperfeiçoou a caligrafia e pintou Sehando.
    vi:
      title: Kim Jeong-hui bị đày ra Jeju
      summary: Vướng vào tranh chấp phe phái, học giả Kim Jeong-hui bị xử giam sau hàng rào gai ở Daejeong, Jeju. Ở chốn lưu đày ấy, nơi nay có căn nhà phục dựng, ông hoàn thiện thư pháp và vẽ Sehando.
    th:
      title: คิมจองฮีถูกเนรเทศไปเชจู
      summary: ปราชญ์คิมจองฮีถูกกวาดล้างทางการเมืองและต้องโทษกักหลังรั้วหนามที่แทจองบนเกาะเชจู ระหว่างถูกเนรเทศเขาขัดเกลาฝีมือเขียนพู่กันจนสมบูรณ์และวาดภาพเซฮันโด โดยปัจจุบันมีบ้านพักที่สร้างขึ้นใหม่ไว้เป็นอนุสรณ์
    id:
      title: Kim Jeong-hui dibuang ke Jeju
      summary: Terseret pertikaian faksi, cendekiawan Kim Jeong-hui dihukum kurung di balik pagar berduri di Daejeong, Jeju. Di tempat pengasingan yang pondoknya kini dibangun ulang itu, ia menyempurnakan kaligrafi dan melukis Sehando.
