- id: 1882-daewongun-taken-to-china
  year: 1882
  calendar: gregorian
  lunarDate: { year: 1882, month: 7, day: 13 }
  placeIds: [tour-127454]
  source:
    dataset: annals
    reference: wza_11907013_002
  texts:
    ko:
      title: 흥선대원군, 청으로 끌려가다
      summary: 임오군란으로 권력을 되찾은 흥선대원군을 청나라 장수들이 운현궁으로 찾아왔습니다. 답례로 청군 진영에 간 그는 그대로 붙잡혀 톈진으로 보내졌고, 세 해 뒤에야 돌아왔습니다.
    en:
      title: The king's father is carried off to China
      summary: Qing commanders called at Unhyeongung, home of the Daewongun, who had regained power after a soldiers' mutiny. When he returned the visit they seized him and shipped him to Tianjin, beginning three years of captivity.
    ja:
      title: 興宣大院君、清に連行される
      summary: 壬午軍乱で権力を取り戻した大院君を、清の将軍たちが雲峴宮に訪ねました。答礼に出向いた大院君はそのまま天津へ送られ、三年間抑留されました。
    zh-Hans:
      title: 兴宣大院君被带往清朝
      summary: 清军将领到云岘宫拜访因壬午兵变重掌政权的大院君。他回访时即被扣押并送往天津，三年后才得以回国。
    es:
      title: El padre del rey es llevado a China
      summary: Unos mandos Qing visitaron Unhyeongung, casa del Daewongun, de nuevo en el poder tras un motín militar. Al devolver la visita fue apresado y enviado a Tianjin, y pasó tres años cautivo.
    pt:
      title: O pai do rei é levado para a China
      summary: Comandantes Qing visitaram Unhyeongung, casa do Daewongun, de volta ao poder após um motim militar. Ao retribuir a visita, ele foi detido e enviado a Tianjin, e passou três anos cativo.
    vi:
      title: Cha vua bị đưa sang Trung Quốc
      summary: Các tướng nhà Thanh đến Unhyeongung thăm Daewongun, người vừa nắm lại quyền sau một cuộc binh biến. Khi đi đáp lễ, ông bị bắt đưa sang Thiên Tân và bị giữ ba năm.
    th:
      title: พระบิดากษัตริย์ถูกพาตัวไปจีน
      summary: แม่ทัพชิงมาเยือนอุนฮยอนกุง ที่พำนักของแทวอนกุนผู้กลับมามีอำนาจหลังทหารก่อกบฏ เมื่อไปเยี่ยมตอบ พระองค์ถูกจับส่งไปเทียนจินและถูกกักตัวสามปี
    id:
      title: Ayah raja dibawa ke Tiongkok
      summary: Para panglima Qing bertamu ke Unhyeongung, rumah Daewongun yang kembali berkuasa setelah pemberontakan tentara. Saat membalas kunjungan, ia ditangkap, dikirim ke Tianjin, dan ditahan tiga tahun.
