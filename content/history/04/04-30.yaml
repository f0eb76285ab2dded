- id: 2019-mireuksa-pagoda-restored
  year: 2019
  calendar: gregorian
  placeIds: [tour-127977]
  source:
    dataset: kowiki-article
    reference: 익산 미륵사지 석탑
  texts:
    ko:
      title: 미륵사지 석탑 보수 완료
      summary: 한국에서 가장 오래된 석탑인 익산 미륵사지 석탑이 20년에 걸친 해체 수리를 마쳤습니다. 1915년에 덧씌운 시멘트를 걷어 내되, 추측으로 복원하지 않고 남아 있던 6층까지만 다시 쌓았습니다.
    en:
      title: The Mireuksa pagoda is restored
      summary: Korea's oldest stone pagoda, at the Mireuksa Temple Site in Iksan, was unveiled after twenty years of dismantling and repair. Conservators chipped away cement poured in 1915 and rebuilt only the six surviving storeys, refusing to guess at the rest.
    ja:
      title: 弥勒寺址石塔の修理が完了
      summary: 韓国最古の石塔である益山の弥勒寺址石塔が、20年に及ぶ解体修理を終えました。1915年に塗られたセメントを取り除き、推測による復元はせず、残っていた六層までを積み直しました。
    zh-Hans:
      title: 弥勒寺址石塔修复完成
      summary: 韩国最古老的石塔益山弥勒寺址石塔完成了历时二十年的解体维修。修复人员剔除1915年浇上的水泥，只重砌残存的六层，不凭推测复原其余部分。
    es:
      title: Restaurada la pagoda de Mireuksa
      summary: La pagoda de piedra más antigua de Corea, en las ruinas de Mireuksa, en Iksan, se presentó tras veinte años de desmontaje y reparación. Se retiró el cemento vertido en 1915 y solo se rehicieron los seis pisos conservados, sin conjeturar el resto.
    pt:
      title: Restaurado o pagode de Mireuksa
      summary: O pagode de pedra mais antigo da Coreia, nas ruínas de Mireuksa, em Iksan, foi entregue após vinte anos de desmontagem e reparos. Retirou-se o cimento aplicado em 1915, e só os seis andares remanescentes foram refeitos, sem supor o resto.
    vi:
      title: Hoàn tất trùng tu tháp Mireuksa
      summary: Tháp đá cổ nhất Hàn Quốc tại di tích Chùa Mireuksa ở Iksan hoàn tất hai mươi năm tháo dỡ và tu bổ. Các chuyên gia gỡ lớp xi măng đổ năm 1915 và chỉ dựng lại sáu tầng còn sót, không phỏng đoán phần đã mất.
    th:
      title: บูรณะเจดีย์วัดมีรึกซาเสร็จ
      summary: เจดีย์หินเก่าแก่ที่สุดของเกาหลี ณ แหล่งวัดมีรึกซาในอิกซัน บูรณะเสร็จหลังถอดและซ่อมนานยี่สิบปี นักอนุรักษ์สกัดซีเมนต์ที่เทไว้เมื่อ ค.ศ. 1915 ออก และประกอบคืนเพียงหกชั้นที่เหลืออยู่โดยไม่คาดเดาส่วนที่หายไป
    id:
      title: Pagoda Mireuksa selesai dipugar
      summary: Pagoda batu tertua Korea di Situs Kuil Mireuksa, Iksan, diresmikan setelah dua puluh tahun dibongkar dan diperbaiki. Para pemugar mengikis semen dari tahun 1915 dan hanya menyusun kembali enam tingkat yang tersisa, tanpa mereka-reka selebihnya.
