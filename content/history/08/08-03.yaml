- id: 1417-taejong-treats-sungkyunkwan
  year: 1417
  calendar: gregorian
  lunarDate: { year: 1417, month: 6, day: 12 }
  placeIds: [tour-126517]
  source:
    dataset: annals
    reference: wca_11706012_004
  texts:
    ko:
      title: 태종, 성균관에 술과 고기를 내리다
      summary: 태종이 나라의 최고 학부인 성균관에 술 백 병과 노루, 사슴 고기를 내렸습니다. 그 자신도 고려 말에 개경의 성균관에서 공부해 문과에 급제한 선비였습니다.
    en:
      title: The king treats the national academy
      summary: King Taejong sent a hundred bottles of wine and a supply of venison to Seonggyungwan, the kingdom's highest school. He had studied at its Goryeo predecessor and passed the civil service examination himself.
    ja:
      title: 太宗、成均館に酒と肉を贈る
      summary: 太宗が最高学府の成均館に、酒百瓶と鹿などの肉を贈りました。太宗自身も高麗末に開京の成均館で学び、科挙に合格しています。
    zh-Hans:
      title: 太宗赐成均馆酒肉
      summary: 太宗赐给最高学府成均馆一百瓶酒以及獐肉、鹿肉。他本人在高丽末年也曾就读于开京的成均馆，并考中科举。
    es:
      title: El rey agasaja a la academia nacional
      summary: El rey Taejong envió cien botellas de licor y carne de venado a Seonggyungwan, la máxima escuela del reino. Él mismo había estudiado en su antecesora de Goryeo y aprobado el examen de funcionario.
    pt:
      title: O rei presenteia a academia nacional
      summary: O rei Taejong enviou cem garrafas de bebida e carne de cervo a Seonggyungwan, a principal escola do reino. Ele próprio estudara em sua antecessora de Goryeo e passara no exame para o serviço público.
    vi:
      title: Vua ban rượu thịt cho quốc học
      summary: Vua Taejong ban một trăm bình rượu cùng thịt hươu nai cho Seonggyungwan, trường cao nhất nước. Chính ông từng học ở trường tiền thân thời Goryeo và thi đỗ khoa cử.
    th:
      title: กษัตริย์เลี้ยงสำนักศึกษาหลวง
      summary: พระเจ้าแทจงพระราชทานสุราร้อยขวดและเนื้อกวางแก่ซองคยุนกวาน สถานศึกษาสูงสุดของอาณาจักร พระองค์เองเคยเรียนที่สำนักเดิมสมัยโครยอและสอบผ่านเป็นขุนนาง
    id:
      title: Raja menjamu akademi nasional
      summary: Raja Taejong mengirim seratus botol arak dan daging rusa ke Seonggyungwan, sekolah tertinggi kerajaan. Ia sendiri pernah belajar di pendahulunya pada zaman Goryeo dan lulus ujian pegawai negeri.
