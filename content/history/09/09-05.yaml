- id: 1801-hwaseong-record-printed
  year: 1801
  calendar: gregorian
  lunarDate: { year: 1801, month: 7, day: 28 }
  placeIds: [tour-125555]
  source:
    dataset: annals
    reference: wwa_10107028_004
  texts:
    ko:
      title: 화성 공사 보고서를 인쇄하게 하다
      summary: 수원 화성의 설계도와 자재, 장인의 이름과 품삯까지 적은 화성성역의궤를 인쇄하라는 명이 내렸습니다. 전쟁으로 부서진 성을 1970년대에 원래 모습대로 복원할 수 있었던 것은 이 책 덕분입니다.
    en:
      title: Hwaseong's building record goes to press
      summary: The court ordered the printing of the full record of Hwaseong Fortress, with its drawings, materials, and craftsmen's names and wages. In the 1970s the book allowed the war-damaged walls to be restored faithfully.
    ja:
      title: 華城の工事記録の印刷を命じる
      summary: 水原華城の図面や資材、職人の名と賃金まで記した華城城役儀軌の印刷が命じられました。戦争で壊れた城を1970年代に忠実に復元できたのは、この本のおかげです。
    zh-Hans:
      title: 下令刊印华城工程记录
      summary: 朝廷下令刊印《华城城役仪轨》，书中记有图样、用料乃至工匠的姓名和工钱。20世纪70年代，人们正是凭它如实修复了毁于战火的城郭。
    es:
      title: A imprenta el registro de Hwaseong
      summary: La corte mandó imprimir el registro completo de la fortaleza Hwaseong, con planos, materiales y nombres y salarios de los artesanos. En los años setenta permitió restaurar fielmente las murallas dañadas por la guerra.
    pt:
      title: O registro de Hwaseong vai ao prelo
      summary: A corte mandou imprimir o registro completo da fortaleza Hwaseong, com desenhos, materiais, nomes e salários dos artesãos. Nos anos 1970, ele permitiu restaurar fielmente as muralhas danificadas pela guerra.
    vi:
      title: In hồ sơ xây thành Hwaseong
      summary: Triều đình cho in hồ sơ xây thành Hwaseong, gồm bản vẽ, vật liệu, cả tên và tiền công của thợ. Thập niên 1970, nhờ sách này mà tòa thành bị chiến tranh tàn phá được phục dựng chính xác.
    th:
      title: สั่งพิมพ์บันทึกการสร้างฮวาซอง
      summary: ราชสำนักสั่งพิมพ์บันทึกการสร้างป้อมฮวาซอง ซึ่งมีทั้งแบบ วัสดุ ชื่อและค่าจ้างช่าง ในทศวรรษ 1970 หนังสือนี้ช่วยให้บูรณะกำแพงที่เสียหายจากสงครามได้ตรงตามเดิม
    id:
      title: Catatan pembangunan Hwaseong dicetak
      summary: Istana memerintahkan pencetakan catatan Benteng Hwaseong, lengkap dengan gambar, bahan, serta nama dan upah tukang. Pada 1970-an buku itu memungkinkan tembok yang rusak akibat perang dipugar sesuai aslinya.
