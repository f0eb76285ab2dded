- id: 1592-battle-of-busan
  year: 1592
  calendar: gregorian
  lunarDate: { year: 1592, month: 9, day: 1 }
  placeIds: [tour-2614721]
  source:
    dataset: kowiki-article
    reference: 부산포 해전
  texts:
    ko:
      title: 부산포 해전
      summary: 이순신의 함대가 일본군의 본거지 부산포를 공격해 정박한 배 백여 척을 부수었습니다. 부산은 이날을 시민의 날로 기리며, 몰운대에는 이 싸움에서 전사한 정운의 비가 있습니다.
    en:
      title: Battle of Busan
      summary: Yi Sun-sin's fleet attacked the main Japanese base at Busan and destroyed about a hundred ships at anchor. The city marks the date as Citizens' Day, and a stele at Morundae honours Jeong Un, killed in the battle.
    ja:
      title: 釜山浦海戦
      summary: 李舜臣の艦隊が日本軍の拠点、釜山浦を攻め、停泊中の約百隻を破壊しました。釜山はこの日を市民の日とし、没雲台には戦死した鄭運の碑があります。
    zh-Hans:
      title: 釜山浦海战
      summary: 李舜臣的舰队进攻日军大本营釜山浦，击毁停泊的船只约百艘。釜山把这天定为市民日，没云台立有此役阵亡的郑运的纪念碑。
    es:
      title: Batalla de Busan
      summary: La flota de Yi Sun-sin atacó la principal base japonesa de Busan y destruyó unos cien barcos fondeados. La ciudad celebra en esta fecha su Día del Ciudadano, y una estela en Morundae honra a Jeong Un, caído en el combate.
    pt:
      title: Batalha de Busan
      summary: A frota de Yi Sun-sin atacou a principal base japonesa de Busan e destruiu cerca de cem navios ancorados. A data é o Dia do Cidadão local, e uma estela em Morundae homenageia Jeong Un, morto no combate.
    vi:
      title: Hải chiến Busan
      summary: Hạm đội Yi Sun-sin đánh căn cứ chính của Nhật ở Busan, phá khoảng một trăm thuyền đang neo. Thành phố lấy ngày này làm Ngày Công dân, và bia ở Morundae tưởng nhớ tướng Jeong Un tử trận.
    th:
      title: ยุทธนาวีปูซาน
      summary: กองเรืออีซุนชินโจมตีฐานทัพหลักของญี่ปุ่นที่ปูซานและทำลายเรือที่จอดอยู่ราวร้อยลำ เมืองถือวันนี้เป็นวันพลเมือง และศิลาจารึกที่โมรุนแดรำลึกถึงชองอุนผู้สิ้นชีพในศึกนี้
    id:
      title: Pertempuran Busan
      summary: Armada Yi Sun-sin menyerang pangkalan utama Jepang di Busan dan menghancurkan sekitar seratus kapal yang berlabuh. Tanggal ini menjadi Hari Warga Busan, dan prasasti di Morundae mengenang Jeong Un yang gugur.
